import sharp from 'sharp';

export const plainPicture = (width = 800, height = 600, background = '#b97a0a') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Posts a file's bytes as the client's caller. */
export async function uploadAs({ url, token }, path, body) {
  const response = await fetch(url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/octet-stream' },
    body,
    duplex: 'half',
  });
  return { status: response.status, body: await response.json() };
}

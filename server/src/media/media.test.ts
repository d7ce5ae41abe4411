import { once } from 'node:events';
import { request } from 'node:http';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { DAY } from '@shopbell/shared/durations';
import { plainPicture, uploadAs } from '../../../test/helpers/pictures';
import { ownStandIn } from '../../../test/helpers/stand-in';
import { ImageStore } from './image-store';

const { api, standIn } = await ownStandIn();
const { owner, shopId, agencyToken } = await api.addShop({ agency: true });
const photosPath = `/shops/${shopId}/images`;
const addPhoto = file => uploadAs(owner, photosPath, file);
const MEGABYTE = 2 ** 20;

async function download({ body: { url } }) {
  const response = await fetch(url);
  const bytes = Buffer.from(await response.arrayBuffer());
  return { type: response.headers.get('content-type'), ...(await sharp(bytes).metadata()) };
}

test('a photo is served to anyone as an upright JPEG without its location', async () => {
  const file = await plainPicture(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(file).metadata()).exif).toBeDefined();

  const served = await download(await addPhoto(file));
  expect(served).toMatchObject({ type: 'image/jpeg', width: 1200, height: 1600 });
  expect(served.exif).toBeUndefined();
});

test('the smallest and plainest photo still weighs what Google asks for', async () => {
  const served = await download(await addPhoto(await plainPicture(250, 250).png().toBuffer()));
  expect(served).toMatchObject({ format: 'jpeg', width: 250, size: 10_240 });
});

test('a logo may be small, and keeps its transparency', async () => {
  const logo = await plainPicture(120, 40, '#00000000').png().toBuffer();
  const served = await download(await uploadAs(api.as(agencyToken), '/agency/images', logo));
  expect(served).toMatchObject({ type: 'image/png', hasAlpha: true, width: 120 });
});

test.each([
  ['no bytes', 'not_a_photo', () => Buffer.alloc(0)],
  ['15 MB that are no picture', 'not_a_photo', () => Buffer.alloc(15 * MEGABYTE)],
  [
    'an SVG',
    'not_a_photo',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"/>',
  ],
  [
    'half a JPEG',
    'not_a_photo',
    async () => (await plainPicture().jpeg().toBuffer()).subarray(0, 1500),
  ],
  ['a byte over 15 MB', 'image_too_heavy', () => Buffer.alloc(15 * MEGABYTE + 1)],
  [
    'too many bytes, undeclared',
    'image_too_heavy',
    () => new Blob([Buffer.alloc(15 * MEGABYTE + 1)]).stream(),
  ],
  [
    'over 50 megapixels',
    'image_too_large',
    () => plainPicture(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
  ['a side of 249 pixels', 'image_too_small', () => plainPicture(800, 249).png().toBuffer()],
])('%s is refused as %s', async (_, code, makeFile) => {
  expect((await addPhoto(await makeFile())).body.code).toBe(code);
});

test.each([
  ['nobody', 401, 'none', MEGABYTE],
  ['a stranger', 403, agencyToken, MEGABYTE],
  ['the owner, with too much', 413, owner.token, 16 * MEGABYTE],
])('%s gets %i before sending the body', async (_, status, token, length) => {
  const call = request(api.url + photosPath, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'image/jpeg',
      'content-length': length,
    },
  });
  call.flushHeaders();
  const [response] = await once(call, 'response');
  response.destroy();
  expect(response.statusCode).toBe(status);
});

test('an image that nothing shows is gone after a week', async () => {
  const file = await plainPicture().jpeg().toBuffer();
  const [{ body: shown }, { body: unused }] = [await addPhoto(file), await addPhoto(file)];
  await standIn.app.get(ImageStore).keepFor(shopId, { shopId }, [shown.id]);
  const statuses = () =>
    Promise.all([shown, unused].map(async ({ url }) => (await fetch(url)).status));

  await api.settle(standIn.clock.after(6 * DAY));
  expect(await statuses()).toEqual([200, 200]);
  await api.settle(standIn.clock.after(2 * DAY));
  expect(await statuses()).toEqual([200, 404]);
});

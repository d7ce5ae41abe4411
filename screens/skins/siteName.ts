const wellKnown = new Map([
  ['facebook.com', 'Facebook'],
  ['instagram.com', 'Instagram'],
  ['lin.ee', 'LINE'],
  ['line.me', 'LINE'],
  ['linkedin.com', 'LinkedIn'],
  ['tiktok.com', 'TikTok'],
  ['wa.me', 'WhatsApp'],
  ['x.com', 'X'],
  ['youtube.com', 'YouTube'],
]);

/** What to call a link: its network's name, or else its host. */
export function siteName(url: string): string {
  const host = url
    .trim()
    .toLowerCase()
    .replace(/^(https?:\/\/)?(www\.)?|[/?#].*$/g, '');
  return wellKnown.get(host) ?? host;
}

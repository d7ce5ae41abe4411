import sharp from 'sharp';

const awning = Array.from(
  { length: 8 },
  (_, place) =>
    `<path d="M${368 + place * 100} 250h100v110a50 50 0 0 1-100 0z" fill="${place % 2 ? '#fffaf0' : '#2d4690'}"/>`,
).join('');

const plant = (x: number) =>
  `<circle cx="${x}" cy="640" r="68" fill="#4f8a64"/><circle cx="${x + 14}" cy="572" r="46" fill="#69a37a"/>
   <path d="M${x - 46} 696h92l-14 94h-64z" fill="#b5623c"/>`;

const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1536" height="1024">
  <rect width="1536" height="1024" fill="#fbe9c6"/><circle cx="1230" cy="180" r="96" fill="#f5c05a"/>
  <rect y="790" width="1536" height="234" fill="#d9c4a0"/>
  <rect x="398" y="150" width="740" height="640" rx="14" fill="#e9b98a"/>${awning}
  <rect x="458" y="470" width="350" height="230" rx="14" fill="#fff3cf" stroke="#7a4a2b" stroke-width="14"/>
  <path d="M553 610h160a80 70 0 0 1-160 0z" fill="#b0322b"/>
  <path d="M598 585q-18-20 0-40t0-40m35 80q-18-20 0-40t0-40m35 80q-18-20 0-40t0-40" fill="none" stroke="#c9a36b" stroke-width="8" stroke-linecap="round"/>
  <rect x="878" y="463" width="200" height="327" rx="12" fill="#7a4a2b"/>
  <rect x="908" y="495" width="140" height="140" rx="8" fill="#fff3cf"/><circle cx="912" cy="680" r="11" fill="#f5c05a"/>
  ${plant(290)}${plant(1246)}
</svg>`;

/** The one picture that the fake image service draws. */
export const shopfront = (): Promise<Buffer> =>
  sharp(Buffer.from(drawing)).jpeg({ quality: 92 }).toBuffer();

import sharp from 'sharp';

const draw = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  )
    .png()
    .toBuffer();

const arch = (left: number, floor: number, width: number, height: number, fill: string) =>
  `<path d="M${left} ${floor}v-${height}a1 1 0 0 1 ${width} 0v${height}z" fill="${fill}"/>`;

/** The sample agency's logo and banner: the arcade of a town square. */
export const drawLogo = () =>
  draw(
    240,
    240,
    `<rect width="240" height="240" fill="#1F6350"/>${[42, 98, 154].map(left => arch(left, 170, 44, 76, '#F7F5EA')).join('')}`,
  );

export const drawBanner = () =>
  draw(
    900,
    300,
    `<rect width="900" height="300" fill="#F4DFB4"/><circle cx="700" cy="110" r="64" fill="#E08A3C"/>
     <path d="M0 130h330l120-70 120 70h330v170H0z" fill="#1F6350"/>
     ${[0, 1, 2, 3, 4, 5, 6].map(place => arch(40 + place * 124, 300, 76, 84, place === 3 ? '#E08A3C' : '#F7F5EA')).join('')}`,
  );

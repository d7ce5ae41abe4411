// Draws both platforms' app icons from assets/logo.svg: node dev/draw-icons.mjs
import { mkdir, readFile } from 'node:fs/promises';
import sharp from 'sharp';

const ANDROID = 'android/app/src/main/res';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const logo = await readFile('assets/logo.svg', 'utf8');
const square = logo.replace(/ rx="\d+"/, '');
const markAlone = margin =>
  logo
    .replace(/<rect id="ground".*\/>/, '')
    .replace('0 0 512 512', [-margin, -margin, 512 + 2 * margin, 512 + 2 * margin].join(' '));
const draw = (svg, size) => sharp(Buffer.from(svg), { density: 288 }).resize(size);

// The App Store refuses transparency, and iOS rounds the corners itself.
await draw(square, 1024)
  .removeAlpha()
  .toFile('ios/Shopbell/Images.xcassets/AppIcon.appiconset/AppIcon.png');

for (const [density, scale] of Object.entries(densities)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  await draw(logo, 48 * scale).toFile(`${folder}/ic_launcher.png`);
  // A launcher may crop all but the middle 66 of these 108 dp.
  await draw(markAlone(200), 108 * scale).toFile(`${folder}/ic_launcher_foreground.png`);

  await mkdir(`${ANDROID}/drawable-${density}`, { recursive: true });
  await draw(markAlone(-56), 24 * scale).toFile(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
  );
}

import { colord } from 'colord';
import { hslToHex, type SkinColorName } from './colors';

const hues = {
  red: 0,
  orange: 22,
  gold: 42,
  green: 140,
  teal: 178,
  blue: 206,
  indigo: 228,
  purple: 278,
  pink: 332,
  grey: 0,
};

export type Hue = keyof typeof hues;
export const hueNames = Object.keys(hues) as Hue[];

const ranges: Record<SkinColorName, { saturation: number; lightnesses: number[] }> = {
  brand: { saturation: 64, lightnesses: [21, 26, 33, 40, 47] },
  background: { saturation: 46, lightnesses: [93.5, 94.5, 95.5, 97, 98] },
  text: { saturation: 34, lightnesses: [9, 13, 17, 21, 25] },
};

/** The shades of a hue that suit one of a skin's colours, darkest first. */
export function shadesOf(hue: Hue, name: SkinColorName): string[] {
  const { saturation, lightnesses } = ranges[name];
  return lightnesses.map(lightness =>
    hslToHex(hues[hue], hue === 'grey' ? 0 : saturation, lightness),
  );
}

export const sampleOf = (hue: Hue) => hslToHex(hues[hue], hue === 'grey' ? 0 : 52, 44);

export function nearestHue(color: string): Hue {
  const { h, s } = colord(color).toHsl();
  const distance = (hue: Hue) => 180 - Math.abs(Math.abs(hues[hue] - h) - 180);
  return s < 5
    ? 'grey'
    : hueNames.reduce((best, hue) => (distance(hue) < distance(best) ? hue : best));
}

import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { darkPalette, lightPalette, type ColorRole, type Palette } from './palettes';

extend([a11y]);

export const skinColorNames = ['brand', 'background', 'text'] as const;
export type SkinColorName = (typeof skinColorNames)[number];

/** What an agency picks. Every other colour, and all of dark mode, follows from these. */
export type SkinColors = Record<SkinColorName, string>;

export const standardColors: SkinColors = {
  brand: lightPalette.brand,
  background: lightPalette.canvas,
  text: lightPalette.strong,
};

const MIN_CONTRAST = 4.5;

export const hslToHex = (h: number, s: number, l: number) =>
  colord({ h, s, l }).toHex().toUpperCase();

/** The nearest colour of the same hue that passes, found by stepping its lightness up or down. */
function shiftUntil(color: string, step: 1 | -1, passes: (color: string) => boolean): string {
  const { h, s, l } = colord(color).toHsl();
  let shifted = color;
  for (let next = l + step; next >= 0 && next <= 100 && !passes(shifted); next += step)
    shifted = hslToHex(h, s, next);
  return shifted;
}

function lightPaletteOf({ brand, background, text }: SkinColors): Palette {
  const accent = colord(brand).toHsl();
  const { h, s, l } = colord(background).toHsl();
  return {
    ...lightPalette,
    canvas: background,
    sunken: hslToHex(h, s * 0.75, l - 4),
    rule: hslToHex(h, s * 0.6, l - 9),
    strong: text,
    brand,
    'brand-soft': hslToHex(accent.h, Math.min(accent.s, 60), 94),
  };
}

interface Pairing {
  inks: ColorRole[];
  grounds: ColorRole[];
}

const pageGrounds: ColorRole[] = ['canvas', 'surface', 'sunken', 'brand-soft'];

// The text and grounds that each picked colour answers for. Contrast works both ways, so `inverse`
// as a ground stands for a button's label.
const pairings: Record<SkinColorName, Pairing> = {
  background: { inks: ['muted', 'positive', 'caution', 'danger'], grounds: ['canvas', 'sunken'] },
  brand: { inks: ['brand'], grounds: [...pageGrounds, 'inverse'] },
  text: { inks: ['strong'], grounds: [...pageGrounds, 'inverse', 'marker'] },
};

const isReadable = (palette: Palette, { inks, grounds }: Pairing) =>
  inks.every(ink =>
    grounds.every(ground => colord(palette[ink]).contrast(palette[ground]) >= MIN_CONTRAST),
  );

function darkPaletteOf({ brand }: SkinColors): Palette {
  const accent = colord(brand).toHsl();
  const palette = { ...darkPalette };
  for (const role of [...pairings.brand.grounds, 'rule'] as const) {
    const { s, l } = colord(darkPalette[role]).toHsl();
    // At one lightness, yellow is far brighter than blue.
    palette[role] = shiftUntil(
      hslToHex(accent.h, Math.min(s, accent.s), l),
      -1,
      tint => colord(tint).contrast(darkPalette.muted) >= MIN_CONTRAST,
    );
  }
  const softened = hslToHex(accent.h, Math.min(accent.s, 50), 72);
  palette.brand = shiftUntil(softened, 1, color =>
    isReadable({ ...palette, brand: color }, pairings.brand),
  );
  return palette;
}

/** Without a skin's colours, it is Shopbell's own. */
export function paletteOf(colors: SkinColors | undefined, mode: 'light' | 'dark'): Palette {
  if (mode === 'dark') return colors ? darkPaletteOf(colors) : darkPalette;
  return colors ? lightPaletteOf(colors) : lightPalette;
}

// The background comes first, since nothing can be read on a bad one.
const blameOrder = Object.keys(pairings) as SkinColorName[];

/** The colour that makes some text unreadable, if one does. */
export const unreadableColor = (colors: SkinColors): SkinColorName | undefined =>
  blameOrder.find(name => !isReadable(lightPaletteOf(colors), pairings[name]));

/** Lightens the background and darkens the others, each no more than it must. */
export const makeReadable = (picked: SkinColors): SkinColors =>
  blameOrder.reduce(
    (colors, name) => ({
      ...colors,
      [name]: shiftUntil(colors[name], name === 'background' ? 1 : -1, color =>
        isReadable(lightPaletteOf({ ...colors, [name]: color }), pairings[name]),
      ),
    }),
    picked,
  );

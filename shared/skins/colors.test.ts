import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeReadable, paletteOf, skinColorNames, standardColors, unreadableColor } from './colors';
import { hueNames, nearestHue, shadesOf } from './swatches';

const channel = fc.noBias(fc.integer({ min: 0, max: 255 }));
const color = fc.oneof(
  fc.tuple(channel, channel, channel).map(rgb => `#${Buffer.from(rgb).toString('hex')}`),
  fc.constantFrom('#000000', '#FFFFFF', '#FFFF00', '#0000FF', '#00FF00', '#FF0000', '#777777'),
);
const anyColors = fc.record({ brand: color, background: color, text: color });

// WCAG's formula, apart from the library that the rules use.
function luminance(hex) {
  const [r, g, b] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(value => value / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const cross = (inks, grounds) => inks.flatMap(ink => grounds.map(ground => [ink, ground]));
const pairsOnScreen = [
  ...cross(
    ['strong', 'muted', 'brand', 'positive', 'caution', 'danger'],
    ['canvas', 'surface', 'sunken'],
  ),
  ...cross(['strong', 'muted', 'brand'], ['brand-soft']),
  ...cross(['inverse'], ['brand', 'strong', 'danger']),
  ['strong', 'marker'],
];

test.each(['light', 'dark'])('any colours can be made readable in %s mode', mode => {
  fc.assert(
    fc.property(anyColors, picked => {
      const palette = paletteOf(makeReadable(picked), mode);
      expect(
        pairsOnScreen.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5),
      ).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test('only colours that would be refused are changed, and then they pass', () => {
  fc.assert(
    fc.property(anyColors, picked => {
      const readable = makeReadable(picked);
      expect(unreadableColor(readable)).toBeUndefined();
      expect(makeReadable(readable)).toEqual(readable);
    }),
  );
});

test.each([
  [{}, undefined],
  [{ brand: '#FFE600' }, 'brand'],
  [{ text: '#999999' }, 'text'],
  [{ background: '#222222' }, 'background'],
])('with %o the fault lies with %s', (changes, culprit) => {
  expect(unreadableColor({ ...standardColors, ...changes })).toBe(culprit);
});

test.each(skinColorNames)('each hue offers a readable %s, and its shades stay under it', name => {
  for (const hue of hueNames) {
    const shades = shadesOf(hue, name);
    expect(new Set(shades.map(nearestHue))).toEqual(new Set([hue]));
    expect(shades.some(shade => !unreadableColor({ ...standardColors, [name]: shade }))).toBe(true);
  }
});

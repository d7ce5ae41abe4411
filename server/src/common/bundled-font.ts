import { createRequire } from 'node:module';
import { openSync, type Font, type Glyph } from 'fontkit';

export const UNITS_PER_EM = 1000;

const FONT = '@fontsource/noto-sans-jp';
const packages = createRequire(import.meta.url);

/** `U+41-5a` or `U+3042`. */
function readRange(range: string) {
  const [first = '', last = first] = range.replace('U+', '').split('-');
  return { first: parseInt(first, 16), last: parseInt(last, 16) };
}

// The font comes in over a hundred small files. Its one whole file lacks 髙 and 﨑, which names use.
const subsets = Object.entries(packages(`${FONT}/unicode.json`) as Record<string, string>).map(
  ([name, ranges]) => ({ name, ranges: ranges.split(',').map(readRange) }),
);
const opened: Record<string, Font> = {};

const fileOf = (subset: string, weight: number) =>
  packages.resolve(
    `${FONT}/files/noto-sans-jp-${subset.replace(/[[\]]/g, '')}-${weight}-normal.woff`,
  );

const open = (file: string) => (opened[file] ??= openSync(file) as Font);

/** Joins accents to their letters. Plain NFC would also swap the old kanji forms in names for new ones. */
export const withAccentsJoined = (text: string) =>
  text.replace(/\P{sc=Han}+/gu, stretch => stretch.normalize());

/** The bundled file that draws a character, if any does. A server may have no fonts of its own. */
export function fontFileFor(character: string, weight: 400 | 700): string | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  return subsets
    .filter(({ ranges }) =>
      ranges.some(({ first, last }) => first <= codePoint && codePoint <= last),
    )
    .map(({ name }) => fileOf(name, weight))
    .findLast(file => open(file).hasGlyphForCodePoint(codePoint));
}

export function boldGlyphOf(character: string): Glyph | undefined {
  const file = fontFileFor(character, 700);
  return file ? open(file).glyphsForString(character)[0] : undefined;
}

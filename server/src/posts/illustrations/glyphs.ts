import { createRequire } from 'node:module';
import { openSync, type Font, type Glyph } from 'fontkit';

export const UNITS_PER_EM = 1000;

const FONT = '@fontsource/noto-sans-jp';
const packages = createRequire(import.meta.url);

/** The font comes in over a hundred small files, each listed with ranges such as `U+41-5a,U+3042`. */
const subsets = Object.entries(packages(`${FONT}/unicode.json`) as Record<string, string>);
const opened: Record<string, Font> = {};

const covers = (ranges: string, codePoint: number) =>
  ranges.split(',').some(range => {
    const [first = '', last = first] = range.replace('U+', '').split('-');
    return parseInt(first, 16) <= codePoint && codePoint <= parseInt(last, 16);
  });

function open(subset: string): Font {
  const file = `${FONT}/files/noto-sans-jp-${subset.replace(/[[\]]/g, '')}-700-normal.woff`;
  return (opened[subset] ??= openSync(packages.resolve(file)) as Font);
}

/** A character's outline from the bundled font, since a server may have no fonts of its own. */
export function glyphOf(character: string): Glyph | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  // The commonest characters are in the last files.
  const [subset] =
    subsets.findLast(
      ([name, ranges]) => covers(ranges, codePoint) && open(name).hasGlyphForCodePoint(codePoint),
    ) ?? [];
  return subset ? open(subset).glyphForCodePoint(codePoint) : undefined;
}

import { sumBy } from '@shopbell/shared/numbers/arithmetic';
import type { Glyph } from 'fontkit';
import sharp from 'sharp';
import { boldGlyphOf, UNITS_PER_EM, withAccentsJoined } from '../../common/bundled-font';

// Google shows a post's picture at 4:3.
const WIDTH = 1200;
const HEIGHT = 900;
const MARGIN = 80;
const LARGEST_TYPE = 80;
const LONGEST_LINE = 14 * UNITS_PER_EM;
const LINE_HEIGHT = 1.35;

/** Best first: after a space or punctuation, then after the hiragana that ends a Japanese phrase. */
const lineBreaks = [
  /(?<=[ 、。！？・])[^！？」）]/gu,
  /(?<=\p{sc=Hiragana})(?<![おご])[\p{sc=Han}\p{sc=Katakana}]/gu,
];

export const tidyHeadline = (headline: string) => withAccentsJoined(headline).replace(/\s+/g, ' ');

export const isPrintable = (headline: string) => [...headline].every(boldGlyphOf);

const glyphsOf = (line: string) => [...line].flatMap(character => boldGlyphOf(character) ?? []);
const widthOf = (glyphs: Glyph[]) => sumBy(glyphs, glyph => glyph.advanceWidth);

/** A long headline becomes two lines, if it can be broken near its middle. */
export function toLines(headline: string): string[] {
  if (widthOf(glyphsOf(headline)) <= LONGEST_LINE) return [headline];
  const offMiddle = (index: number) => Math.abs(index - headline.length / 2);
  const cut = lineBreaks
    .flatMap(pattern =>
      [...headline.matchAll(pattern)]
        .map(({ index }) => index)
        .sort((one, other) => offMiddle(one) - offMiddle(other)),
    )
    .find(index => offMiddle(index) <= headline.length / 4);
  return cut ? [headline.slice(0, cut).trimEnd(), headline.slice(cut)] : [headline];
}

function drawLine(glyphs: Glyph[], scale: number, baseline: number): string {
  const left = (WIDTH - widthOf(glyphs) * scale) / 2;
  const paths = glyphs.map(
    ({ path }, place) =>
      `<path transform="translate(${widthOf(glyphs.slice(0, place))})" d="${path.toSVG()}"/>`,
  );
  return `<g fill="white" transform="translate(${left} ${baseline}) scale(${scale} ${-scale})">${paths.join('')}</g>`;
}

/** The headline enters the SVG as outlines only, never as text. */
function drawBand(headline: string): Buffer {
  const lines = toLines(headline).map(glyphsOf);
  const scale = Math.min(
    LARGEST_TYPE / UNITS_PER_EM,
    (WIDTH - 2 * MARGIN) / Math.max(...lines.map(widthOf)),
  );
  const lineHeight = scale * UNITS_PER_EM * LINE_HEIGHT;
  const drawn = lines.map((line, place) => drawLine(line, scale, lineHeight * (place + 1.12)));
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${Math.round(lineHeight * (lines.length + 0.7))}">
       <rect width="100%" height="100%" opacity="0.62"/>${drawn.join('')}
     </svg>`,
  );
}

export const withHeadline = (picture: Buffer, headline: string): Promise<Buffer> =>
  sharp(picture)
    .resize(WIDTH, HEIGHT)
    .composite(headline ? [{ input: drawBand(headline), gravity: 'south' }] : [])
    .png({ compressionLevel: 0 })
    .toBuffer();

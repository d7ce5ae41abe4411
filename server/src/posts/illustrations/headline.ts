import type { Glyph } from 'fontkit';
import sharp from 'sharp';
import { glyphOf, UNITS_PER_EM } from './glyphs';

// Google shows a post's picture at 4:3.
const WIDTH = 1200;
const HEIGHT = 900;
const MARGIN = 80;
const LARGEST_TYPE = 92;
const LONGEST_LINE = 14 * UNITS_PER_EM;
const LINE_HEIGHT = 1.35;

const words = new Intl.Segmenter('ja', { granularity: 'word' });

export const tidyHeadline = (headline: string) => headline.normalize().replace(/\s+/g, ' ');

export const isPrintable = (headline: string) => [...headline].every(glyphOf);

const glyphsOf = (line: string) => [...line.trim()].flatMap(character => glyphOf(character) ?? []);
const widthOf = (glyphs: Glyph[]) => glyphs.reduce((sum, glyph) => sum + glyph.advanceWidth, 0);

/** A long headline breaks before the word that is nearest to its middle. */
function toLines(headline: string): string[] {
  if (widthOf(glyphsOf(headline)) <= LONGEST_LINE) return [headline];
  const offMiddle = (index: number) => Math.abs(index - headline.length / 2);
  const [cut] = [...words.segment(headline)]
    // Particles and endings, which are written in hiragana, stay with their word.
    .filter(({ isWordLike, segment }) => isWordLike && !/^\p{sc=Hiragana}{1,2}$/u.test(segment))
    .map(({ index }) => index)
    .sort((one, other) => offMiddle(one) - offMiddle(other));
  return cut ? [headline.slice(0, cut), headline.slice(cut)] : [headline];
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

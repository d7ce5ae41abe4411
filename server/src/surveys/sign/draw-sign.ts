import { buffer } from 'node:stream/consumers';
import { sumBy } from '@shopbell/shared/numbers/arithmetic';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { matchDisplayLanguage, type Localized } from '@shopbell/shared/languages';
import { emblems } from '../looks/emblems';
import { looks } from '../looks/looks';
import type { GuestSurvey } from '../public/guest-surveys.service';
import { canopies } from './canopies';
import { toRuns, type Weight } from './typeface';

type Sheet = PDFKit.PDFDocument;

/** A5, in points. Nothing on it is a bitmap, so it prints as well at any other A size. */
const [WIDTH, HEIGHT] = [419.53, 595.28];
const TEXT_WIDTH = WIDTH - 64;
const WHITE = '#FFFFFF';
const BLACK = '#1A1D29';

const wording: Localized<{ request: string; how: string }> = {
  ja: {
    request: '1分アンケートにご協力ください',
    how: 'スマートフォンのカメラで読み取ってください',
  },
  en: { request: 'Tell us in one minute', how: 'Point your phone’s camera at the code' },
  es: { request: 'Cuéntanoslo en un minuto', how: 'Apunta al código con la cámara del móvil' },
};

export function drawSign({ shop, title, url, language: written }: GuestSurvey): Promise<Buffer> {
  const language = matchDisplayLanguage(written) ?? 'en';
  const { ink, paper, canopy, headline } = looks[shop.industry];
  const { request, how } = wording[language];
  const sheet = new PDFDocument({
    size: [WIDTH, HEIGHT],
    margin: 0,
    lang: language,
    info: { Title: title },
  });

  sheet.rect(0, 0, WIDTH, HEIGHT).fill(paper);
  canopies[canopy](sheet, WIDTH, 226);
  sheet.fill(ink);
  drawEmblem(sheet, emblems[shop.industry], { top: 30, size: 52 });
  headline[language].split('\n').forEach((line, place) => {
    drawLine(sheet, line, { baseline: 126 + place * 42, size: 31, weight: 700, color: WHITE });
  });
  drawLine(sheet, request, { baseline: 268, size: 19, weight: 700, color: ink });
  drawLine(sheet, how, { baseline: 290, size: 11.5, weight: 400, color: BLACK });
  drawCode(sheet, url, { top: 308, size: 200, frame: ink });
  drawLine(sheet, shop.name, { baseline: 546, size: 20, weight: 700, color: BLACK });
  drawLine(sheet, url, { baseline: 566, size: 8, weight: 400, color: BLACK });
  sheet.end();
  return buffer(sheet);
}

/** One centred line, made smaller if it would not fit. */
function drawLine(
  sheet: Sheet,
  line: string,
  {
    baseline,
    size,
    weight,
    color,
  }: { baseline: number; size: number; weight: Weight; color: string },
): void {
  const runs = toRuns(line.replace(/\s+/g, ' '), weight).map(run => ({
    ...run,
    width: sheet.font(run.font).fontSize(size).widthOfString(run.text),
  }));
  const fullWidth = sumBy(runs, ({ width }) => width);
  const scale = Math.min(1, TEXT_WIDTH / fullWidth);
  let left = (WIDTH - fullWidth * scale) / 2;
  sheet.fontSize(size * scale).fillColor(color);
  for (const { font, text, width } of runs) {
    sheet.font(font).text(text, left, baseline, { baseline: 'alphabetic', lineBreak: false });
    left += width * scale;
  }
}

function drawEmblem(sheet: Sheet, strokes: string[], { top, size }: { top: number; size: number }) {
  sheet
    .save()
    .translate((WIDTH - size) / 2, top)
    .scale(size / 24);
  sheet.lineWidth(1.3).lineCap('round').lineJoin('round');
  for (const stroke of strokes) sheet.path(stroke).stroke(WHITE);
  sheet.restore();
}

/** In modules: the white margin that a scanner needs around the code. */
const QUIET_ZONE = 4;

function drawCode(
  sheet: Sheet,
  url: string,
  { top, size, frame }: { top: number; size: number; frame: string },
): void {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'Q' });
  sheet.save().translate((WIDTH - size) / 2, top);
  sheet.roundedRect(0, 0, size, size, 16).lineWidth(2).fillAndStroke(WHITE, frame);
  sheet.scale(size / (modules.size + QUIET_ZONE * 2)).translate(QUIET_ZONE, QUIET_ZONE);
  modules.data.forEach((dark, place) => {
    if (dark) sheet.rect(place % modules.size, Math.floor(place / modules.size), 1, 1);
  });
  sheet.fill(BLACK).restore();
}

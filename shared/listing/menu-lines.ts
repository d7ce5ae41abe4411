import Papa from 'papaparse';
import { MenuItemInput, parsePrice, type PriceLocale } from '../api/menu';
import { checkInput } from '../input/check-input';
import { problems } from '../input/problems';
import type { Localized } from '../languages';
import { isBlank } from '../text';
import { listingProblems } from './problems';
import { splitTypedLine, type TypedItem } from './typed-line';

type Reading = { item: MenuItemInput & { price: number } } | { problem: Localized };
export type MenuLine = Reading & { source: string };

interface Header {
  source: string;
  delimiter: string;
  titles: string[];
}

const MAX_LINE_LENGTH = 1200;
const TOTAL = /^((sub)?total|合計|小計)$/i;

const headings = {
  name: /^(item|product|dish|service|nombre|plato|artículo|servicio)|name$|名前?$|^(メニュー|商品)$/i,
  price: /^(unit |税込|税抜|販売)?(price|価格|値段|金額|料金|単価|precio)/i,
  description: /descrip|note|説明|内容|備考|detalle/i,
};

/** Reads rows pasted from a spreadsheet and lines typed by hand, each as an item or its problem. */
export function readMenuLines(
  text: string,
  locale: PriceLocale,
): { header?: string; lines: MenuLine[] } {
  const rows = splitRows(text);
  const [header] = rows.flatMap(asHeader);
  const lines = rows
    .filter(source => source !== header?.source)
    .map(source => ({ source, ...readRow(source, header, locale) }));
  return { header: header?.source, lines };
}

function splitRows(pasted: string): string[] {
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  // A spreadsheet quotes a cell that holds a line break. By hand, a quote is only a quote.
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: '\t', newline: '\n' });
  const rows =
    text.includes('\t') && errors.length === 0
      ? data.map(cells => cells.map(cell => cell.replace(/[\t\n]+/g, ' ')).join('\t'))
      : text.split('\n');
  return rows.filter(row => !isBlank(row.replace(/[,;]/g, '')));
}

const cellsOf = (row: string, delimiter: string): string[] =>
  Papa.parse<string[]>(row, { delimiter, fastMode: delimiter === '\t' })
    .data.flat()
    .map(cell => cell.trim());

const columnOf = ({ titles }: Header, part: keyof TypedItem) =>
  titles.findIndex(title => headings[part].test(title));

/** Each way of dividing the row that makes it a header. */
function asHeader(source: string): Header[] {
  if (/\p{Nd}/u.test(source)) return [];
  return ['\t', ',', ';', '、', '\u3000', ' ']
    .map(delimiter => ({ source, delimiter, titles: cellsOf(source, delimiter) }))
    .filter(({ delimiter, titles }) => delimiter !== ' ' || titles.length <= 3)
    .filter(header => columnOf(header, 'name') >= 0 && columnOf(header, 'price') >= 0);
}

/** A comma may also sit inside a price, so only a row as wide as the header counts as under it. */
function underHeader(row: string, header: Header): TypedItem | undefined {
  const cells = cellsOf(row, header.delimiter);
  if (cells.length !== header.titles.length) return undefined;
  const cell = (part: keyof TypedItem) => cells[columnOf(header, part)] ?? '';
  return { name: cell('name'), price: cell('price'), description: cell('description') };
}

function inColumns(row: string): TypedItem | undefined {
  const delimiter = /^[^\t]*(,"|",)[^\t]*$/.test(row) ? ',' : '\t';
  const [name = '', price, ...rest] = cellsOf(row, delimiter).filter(cell => !isBlank(cell));
  return price === undefined ? undefined : { name, price, description: rest.join(' ') };
}

function readRow(row: string, header: Header | undefined, locale: PriceLocale): Reading {
  if (row.length > MAX_LINE_LENGTH) return { problem: problems.tooLong(MAX_LINE_LENGTH) };
  const typed = (header && underHeader(row, header)) ?? inColumns(row) ?? splitTypedLine(row);
  return 'problem' in typed ? typed : check(typed, locale);
}

function check(typed: TypedItem, locale: PriceLocale): Reading {
  if (isBlank(typed.name)) return { problem: listingProblems.noName };
  if (TOTAL.test(typed.name)) return { problem: listingProblems.aTotal };
  if (!/\p{Nd}/u.test(typed.price)) return { problem: listingProblems.noPrice };
  const checked = checkInput(MenuItemInput, typed);
  if (!checked.ok) return { problem: Object.values(checked.problems)[0] ?? problems.invalid };
  const price = parsePrice(typed.price, locale);
  return price.ok ? { item: { ...checked.value, price: price.value } } : { problem: price.problem };
}

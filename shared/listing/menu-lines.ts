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

interface Row {
  source: string;
  cells: string[];
}

const MAX_LINE_LENGTH = 1200;

const headings = {
  name: /name|item|product|dish|service|名|メニュー|商品$|nombre|plato|artículo|servicio/i,
  price: /price|価格|値段|金額|料金|単価|precio/i,
  description: /descrip|note|説明|内容|備考|detalle/i,
};

/** Reads rows pasted from a spreadsheet and lines typed by hand, each as an item or its problem. */
export function readMenuLines(
  text: string,
  locale: PriceLocale,
): { header?: string; lines: MenuLine[] } {
  const rows = splitRows(text);
  const header = rows[0] && isHeader(rows[0]) ? rows.shift() : undefined;
  return {
    header: header?.source,
    lines: rows.map(row => ({ source: row.source, ...readRow(row, header, locale) })),
  };
}

const isHeader = ({ source }: Row) => headings.price.test(source) && !/\p{Nd}/u.test(source);

function splitRows(pasted: string): Row[] {
  const text = pasted.replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const tabs = { delimiter: '\t', newline: '\n' } as const;
  // A spreadsheet quotes a cell that holds a line break. By hand, a quote is only a quote.
  const quoted = Papa.parse<string[]>(text, tabs);
  const isTable = text.includes('\t') && quoted.errors.length === 0;
  const rows = isTable ? quoted.data : text.split('\n').map(line => line.split('\t'));
  return rows
    .map(cells => cells.map(cell => cell.replace(/[\t\n]+/g, ' ')).join('\t'))
    .filter(source => !isBlank(source.replace(/[,;]/g, '')))
    .map(source => ({ source, cells: splitCells(source) }));
}

/** Commas divide cells only where quotes show it, since one may also sit inside a price. */
function splitCells(source: string): string[] {
  if (source.includes('\t') || !/(^|,)"/.test(source)) return source.split('\t');
  const { data, errors } = Papa.parse<string[]>(source, { delimiter: ',' });
  return errors.length === 0 ? data.flat() : [source];
}

function readRow({ source, cells }: Row, header: Row | undefined, locale: PriceLocale): Reading {
  if (source.length > MAX_LINE_LENGTH) return { problem: problems.tooLong(MAX_LINE_LENGTH) };
  const [name = '', price, ...rest] = cells.filter(cell => !isBlank(cell));
  const typed =
    price === undefined
      ? splitTypedLine(name)
      : (underHeadings(cells, header) ?? { name, price, description: rest.join(' ') });
  return 'problem' in typed ? typed : check(typed, locale);
}

function underHeadings(cells: string[], header?: Row): TypedItem | undefined {
  const columnOf = (heading: RegExp) => header?.cells.findIndex(cell => heading.test(cell)) ?? -1;
  const [name, price] = [columnOf(headings.name), columnOf(headings.price)];
  if (name < 0 || name === price) return undefined;
  return {
    name: cells[name] ?? '',
    price: cells[price] ?? '',
    description: cells[columnOf(headings.description)] ?? '',
  };
}

function check(typed: TypedItem, locale: PriceLocale): Reading {
  if (isBlank(typed.name)) return { problem: listingProblems.noName };
  if (!/\p{Nd}/u.test(typed.price)) return { problem: listingProblems.noPrice };
  const checked = checkInput(MenuItemInput, typed);
  if (!checked.ok) return { problem: Object.values(checked.problems)[0] ?? problems.invalid };
  const price = parsePrice(typed.price, locale);
  return price.ok ? { item: { ...checked.value, price: price.value } } : { problem: price.problem };
}

import { readFileSync } from 'node:fs';
import { isBlank } from '@shopbell/shared/text';

/** One line of the input file. A label that is missing or null is left out of its measure. */
export interface Row {
  line: number;
  text: string;
  lang?: string | null;
  stars?: number | null;
  complaint?: boolean | null;
}

export function readRows(file: string): Row[] {
  const rows = readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((json, index) => (isBlank(json) ? [] : [parseRow(json, index + 1)]));
  if (rows.length === 0) throw new Error(`${file} holds no reviews.`);
  return rows;
}

function parseRow(json: string, line: number): Row {
  try {
    const row = { ...(JSON.parse(json.trim()) as Row), line };
    if (typeof row.text !== 'string') throw new Error('"text" must be a string');
    if (typeof (row.lang ?? '') !== 'string') throw new Error('"lang" must be a language tag');
    if (![1, 2, 3, 4, 5].includes(row.stars ?? 1)) throw new Error('"stars" must be 1 to 5');
    if (typeof (row.complaint ?? false) !== 'boolean')
      throw new Error('"complaint" must be true or false');
    return row;
  } catch (cause) {
    throw new Error(`Line ${line}: ${(cause as Error).message}`, { cause });
  }
}

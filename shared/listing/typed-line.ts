import type { Localized } from '../languages';
import { listingProblems } from './problems';

export interface TypedItem {
  name: string;
  price: string;
  description: string;
}

// The line is not normalised first, because a name must stay as it was typed.
const DIGIT = '[0-9０-９]';
const MARK = String.raw`(?:[.,．，、]|[\u00a0\u202f](?=\d{3}))`;
const NUMBER = `(?<!${DIGIT}${MARK}?|${DIGIT}[万千])${DIGIT}+(?:(?:${MARK}|[万千])${DIGIT}+)*[万千]?(?!${MARK}?${DIGIT})`;
const MINUS = String.raw`(?:(?<![^\s,，、;；])[-−－])?`;
const SYMBOL = String.raw`(?:\b[A-Z]{1,2}(?=[$¥]))?[\p{Sc}\\]`;
const UNIT = String.raw`[円元원]|(?:(?![¥￥$£]\s?${DIGIT})\p{Sc}|[Yy]en(?:es)?|[Ee]uros?|JPY|EUR|USD|GBP)(?![a-z]|${DIGIT})`;
const BREAK = '[,，、;；|｜]';
const GAP = String.raw`[\s,，、;；|｜:：…]`;

/** The surest sign of a price first: a currency, a column of its own, a number that stands alone. */
const priceForms = [
  String.raw`${MINUS}${SYMBOL}\s?-?${NUMBER}(?:円|-(?!${DIGIT}))?|${MINUS}${NUMBER}\s?(?:${UNIT})`,
  String.raw`(?<=${BREAK}\s*)${MINUS}${NUMBER}(?=\s*(?:${BREAK}|$))`,
  String.raw`(?<=^|${GAP}|\.\.)${MINUS}${NUMBER}(?=${GAP}|[.。]?$)`,
].map(form => new RegExp(form, 'gu'));

const RANGE_START = new RegExp(String.raw`${DIGIT}(?:[-–]|\s?[~～〜]\s?)$`, 'u');
const RANGE_END = new RegExp(String.raw`^(?:[-–]|\s?[~～〜]\s?)${DIGIT}`, 'u');
const BULLET = /^\s*(?:[・•●■]|[-*]\s|\d{1,3}[.)]\s)/;
// A row of dots leads to the price, but a single one ends an abbreviation.
const TRAILING_FILLER = new RegExp(String.raw`(?:${GAP}|[-–—/・]|\.(?=\.)|(?<=\.)\.(?!\.))+$`);
const LEADING_FILLER = new RegExp(`^(?:${GAP}|[-–—/・.。])+`);

/** Takes a hand-typed line apart at its price. */
export function splitTypedLine(typed: string): TypedItem | { problem: Localized } {
  const line = typed.replace(BULLET, '').trim();
  const [price, rival] =
    priceForms.map(form => [...line.matchAll(form)]).find(found => found.length > 0) ?? [];
  if (!price) return { problem: listingProblems.noPrice };

  const before = line.slice(0, price.index);
  const after = line.slice(price.index + price[0].length);
  if (rival || RANGE_START.test(before) || RANGE_END.test(after)) {
    return { problem: listingProblems.severalPrices };
  }
  return {
    name: before.replace(TRAILING_FILLER, ''),
    price: price[0],
    description: after.replace(LEADING_FILLER, ''),
  };
}

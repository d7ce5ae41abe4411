import { isISO4217CurrencyCode } from 'class-validator';
import { Rule } from '../input/fields';
import { problems } from '../input/problems';
import type { DisplayLanguage } from '../languages';
import { minorDigits, toMajorUnits } from './currency';
import { numberProblems } from './number-problems';
import { accept, parseScaled, refuse, type Parsed } from './typed-number';

const MAX_TYPED_LENGTH = 40;

/** The currencies that each sign or word, in lower case, can stand for. */
const currencySigns: [sign: RegExp, currencies: RegExp][] = [
  [/^((jp)?¥|円|yen(es)?|\\)$/, /JPY/],
  [/^(¥|元)$/, /CNY/],
  [/^(€|euros?|ユーロ)$/, /EUR/],
  [/^(\$|dollars?|d[oó]lar(es)?|ドル)$/, /USD|CAD|AUD|NZD|SGD|HKD|TWD/],
  [/^(\$|pesos?)$/, /MXN|ARS|CLP|COP|UYU|DOP|CUP/],
  [/^r\$$/, /BRL/],
  [/^(nt\$|元)$/, /TWD/],
  [/^£$/, /GBP/],
  [/^(₩|원)$/, /KRW/],
  [/^₹$/, /INR/],
  [/^฿$/, /THB/],
  [/^₫$/, /VND/],
  [/^₱$/, /PHP/],
];

/** A number, or text still to be read by `parseMoney` or `parsePercent`. */
export const TypedNumberField = () =>
  Rule(
    'typedNumber',
    (value: unknown) => typeof value === 'string' || typeof value === 'number',
    problems.required,
  );

export interface MoneyRules {
  currency: string;
  /** Decides whether a comma marks decimals. */
  language: DisplayLanguage;
  /** In minor units. */
  max: number;
}

/** Gives minor units. Text is read as people type it (`12,50 €`); a number is in them already. */
export function parseMoney(typed: string | number, rules: MoneyRules): Parsed {
  const { currency, language, max } = rules;
  if (typeof typed === 'number') {
    const fits = Number.isInteger(typed) && typed >= 0 && typed <= max;
    return fits ? accept(typed) : refuse(problems.outOfRange(0, max));
  }
  const amount = readTidied(typed, text => {
    // Price lists close an amount with a dash, as in `¥1,200-`.
    const [, before = '', digits = '', after = ''] =
      /^([^\d.,]*)(.*?)(?:[.,]?-)?([^\d.,億万千]*)$/.exec(text) ?? [];
    const stray = [before.trim(), after.trim()].find(sign => sign && !standsFor(sign, currency));
    if (!stray) return parseScaled(digits, minorDigits(currency), language);
    return refuse(
      isCurrency(stray) ? numberProblems.otherCurrency(currency) : numberProblems.notANumber,
    );
  });
  if (!amount.ok || amount.value <= max) return amount;
  return refuse(numberProblems.tooLarge(toMajorUnits(max, currency)));
}

/** Gives 0 to 100 with at most one decimal. */
export function parsePercent(typed: string | number, language: DisplayLanguage): Parsed {
  if (typeof typed === 'number' && Math.round(typed * 10) / 10 !== typed) {
    return refuse(numberProblems.decimals(1));
  }
  const tenths = readTidied(String(typed), text =>
    parseScaled(text.replace(/ ?(%|パーセント)$/, ''), 1, language),
  );
  if (!tenths.ok) return tenths;
  return tenths.value <= 1000 ? accept(tenths.value / 10) : refuse(numberProblems.tooLarge(100));
}

function readTidied(typed: string, read: (text: string) => Parsed): Parsed {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    // A Japanese keyboard gives these for the comma and point keys.
    .replace(/、/g, ',')
    .replace(/。/g, '.')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
  if (text === '') return refuse(problems.required);
  if (text.length > MAX_TYPED_LENGTH) return refuse(problems.tooLong(MAX_TYPED_LENGTH));
  return /^\D*[-−]\D*\d/.test(text) ? refuse(numberProblems.negative) : read(text);
}

/** Dollars are also told apart by their country's letters, as in `US$` and `A$`. */
const standsFor = (sign: string, currency: string) =>
  [currency, `${currency.slice(0, 2)}$`, `${currency.slice(0, 1)}$`].includes(sign.toUpperCase()) ||
  currencySigns.some(([known, currencies]) => known.test(sign) && currencies.test(currency));

const isCurrency = (sign: string) =>
  isISO4217CurrencyCode(sign) || currencySigns.some(([known]) => known.test(sign));

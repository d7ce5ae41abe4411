import type { DisplayLanguage, Localized } from '../languages';
import { numberProblems } from './number-problems';

export type Parsed = { ok: true; value: number } | { ok: false; problem: Localized };

export const accept = (value: number): Parsed => ({ ok: true, value });
export const refuse = (problem: Localized): Parsed => ({ ok: false, problem });

const zerosOfUnit = { 億: 8, 万: 4, 千: 3 };
const GROUPED = /^([1-9]\d{0,2}([,. '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:([.,])(\d*))?$/;

/** Reads a bare number as a whole count of its last decimal: with two, `12.5` gives 1250. */
export function parseScaled(text: string, decimals: number, language: DisplayLanguage): Parsed {
  for (const [unit, zeros] of Object.entries(zerosOfUnit)) {
    const [head = '', tail, ...extra] = text.split(unit);
    if (tail === undefined) continue;
    // Spoken, `1万2` is 12,000; written, it is 10,002.
    if (extra.length > 0 || /^\d$/.test(tail)) return refuse(numberProblems.notANumber);
    const high = parseScaled(head.trim(), decimals + zeros, language);
    const low = parseScaled(tail.trim() || '0', decimals, language);
    if (!high.ok) return high;
    return low.ok ? accept(high.value + low.value) : low;
  }
  return parseDigits(text, decimals, language);
}

function parseDigits(text: string, decimals: number, language: DisplayLanguage): Parsed {
  const [, groups, , afterGroups = ''] = GROUPED.exec(text) ?? [];
  const [, whole, mark, fraction = ''] = UNGROUPED.exec(text) ?? [];
  const withThousands = groups && scale(groups.replace(/\D/g, ''), afterGroups, decimals);
  if (whole === undefined) return withThousands || refuse(numberProblems.notANumber);

  const withDecimals = scale(whole, fraction, decimals);
  const unclear = refuse(numberProblems.unclearMark(text));
  if (!withThousands) return mark === ',' && language !== 'es' ? unclear : withDecimals;

  // `1,200` and `1.200` read both ways, so the language and the currency must agree on one.
  if (decimals === 0) return withThousands;
  const marksDecimals = mark === (language === 'es' ? ',' : '.');
  const fitsAsDecimals = fraction.length <= decimals;
  if (marksDecimals) return fitsAsDecimals ? withDecimals : unclear;
  return mark === '.' && fitsAsDecimals ? unclear : withThousands;
}

function scale(whole: string, fraction: string, decimals: number): Parsed {
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return refuse(decimals === 0 ? numberProblems.noDecimals : numberProblems.decimals(decimals));
  }
  return accept(Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0')));
}

import type { Industry } from '../api/shops';
import type { Checked } from '../input/check-input';
import type { DisplayLanguage } from '../languages';
import { minorDigits } from './currency';
import { parseMoney, parsePercent } from './typed-amounts';

export interface Assumptions {
  /** In minor units of the shop's currency. */
  averageSpend: number;
  /** The share of calls and routes that become a sale: 0 to 100, with one decimal. */
  conversionPercent: number;
}

const MAX_AVERAGE_SPEND = 1_000_000_000;
const SUGGESTED_CONVERSION = 30;

/** Reads both inputs as typed, alike for the form and for the server. */
export function parseAssumptions(
  typed: Record<keyof Assumptions, string | number>,
  currency: string,
  language: DisplayLanguage,
): Checked<Assumptions> {
  const spend = parseMoney(typed.averageSpend, { currency, language, max: MAX_AVERAGE_SPEND });
  const conversion = parsePercent(typed.conversionPercent, language);
  if (spend.ok && conversion.ok) {
    return { ok: true, value: { averageSpend: spend.value, conversionPercent: conversion.value } };
  }
  return {
    ok: false,
    problems: {
      ...(!spend.ok && { averageSpend: spend.problem }),
      ...(!conversion.ok && { conversionPercent: conversion.problem }),
    },
  };
}

// The first five yen figures are rounded from Recruit's consumer surveys. The rest are guesses.
const usualSpend: Record<Industry, { yen: number; dollars: number }> = {
  restaurant: { yen: 1200, dollars: 20 },
  izakaya: { yen: 3500, dollars: 30 },
  hair: { yen: 7700, dollars: 45 },
  nails: { yen: 6300, dollars: 35 },
  massage: { yen: 5200, dollars: 60 },
  cafe: { yen: 900, dollars: 8 },
  clinic: { yen: 5000, dollars: 80 },
  retail: { yen: 3000, dollars: 35 },
  lodging: { yen: 12000, dollars: 120 },
  fitness: { yen: 8000, dollars: 50 },
  other: { yen: 3000, dollars: 30 },
};

/** The order of size of prices beside dollar prices, where it is far from one. Not exchange rates. */
// prettier-ignore
const priceScales: Record<string, number> = {
  AED: 3, ARS: 1000, BOB: 3, BRL: 3, CLP: 500, CNY: 4, COP: 2000, CRC: 400, CZK: 15, DKK: 7,
  DOP: 30, EGP: 15, GTQ: 4, HKD: 6, HNL: 12, HUF: 250, IDR: 5000, ILS: 4, INR: 25, ISK: 150,
  KRW: 800, MAD: 5, MXN: 10, MYR: 2, NIO: 15, NOK: 10, PEN: 2, PHP: 20, PLN: 3, PYG: 3000,
  RON: 3, SAR: 3, SEK: 10, THB: 12, TRY: 20, TWD: 15, UYU: 30, VND: 8000, ZAR: 10,
};

/** Where a shop's simulation starts until its own inputs are saved. */
export function suggestAssumptions(industry: Industry, currency: string): Assumptions {
  const { yen, dollars } = usualSpend[industry];
  const spend = currency === 'JPY' ? yen : dollars * (priceScales[currency] ?? 1);
  return {
    averageSpend: spend * 10 ** minorDigits(currency),
    conversionPercent: SUGGESTED_CONVERSION,
  };
}

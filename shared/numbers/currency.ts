// From ISO 4217. `Intl` is not asked, because phones and servers differ in what it answers.
// prettier-ignore
const withoutDecimals = [
  'BIF', 'CLP', 'DJF', 'GNF', 'ISK', 'JPY', 'KMF', 'KRW', 'PYG', 'RWF', 'UGX', 'VND', 'VUV', 'XAF',
  'XOF', 'XPF',
];
const withThreeDecimals = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

/** How many decimals the minor unit stands for: 0 for yen, 2 for euros. */
export function minorDigits(currency: string): number {
  if (withoutDecimals.includes(currency)) return 0;
  return withThreeDecimals.includes(currency) ? 3 : 2;
}

/** 1250 cents give 12.5 euros. For display only: money is stored and added in minor units. */
export const toMajorUnits = (amount: number, currency: string): number =>
  amount / 10 ** minorDigits(currency);

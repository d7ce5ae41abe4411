import type { Localized } from '../languages';

/** What a form shows under a typed amount or percentage that is refused. */
export const numberProblems = {
  notANumber: {
    ja: '数値をひとつ、数字で入力してください。',
    en: 'Enter one number, in digits.',
    es: 'Escribe un solo número, en cifras.',
  },
  negative: {
    ja: '0以上の数値を入力してください。',
    en: 'This cannot be negative.',
    es: 'No puede ser negativo.',
  },
  noDecimals: {
    ja: 'この通貨では小数は使えません。',
    en: 'This currency has no decimals.',
    es: 'Esta moneda no tiene decimales.',
  },
  decimals: (most: number): Localized => ({
    ja: `小数は第${most}位までで入力してください。`,
    en: most === 1 ? 'Use at most one decimal.' : `Use at most ${most} decimals.`,
    es: most === 1 ? 'Usa como máximo un decimal.' : `Usa como máximo ${most} decimales.`,
  }),
  unclearMark: (typed: string): Localized => ({
    ja: `「${typed}」は桁区切りか小数点かを判断できません。桁区切りは省き、小数は 12.5 のように入力してください。`,
    en: `The ${typed.includes(',') ? 'comma' : 'point'} in “${typed}” could mark thousands or decimals. Write thousands like 1200 and decimals like 12.5.`,
    es: `${typed.includes(',') ? 'La coma' : 'El punto'} de «${typed}» puede indicar miles o decimales. Escribe los miles como 1200 y los decimales como 12,5.`,
  }),
  otherCurrency: (currency: string): Localized => ({
    ja: `お店の通貨（${currency}）で入力してください。ほかの通貨からの換算は行いません。`,
    en: `Enter the amount in the shop’s currency, ${currency}. Other currencies are not converted.`,
    es: `Escribe el importe en la moneda del negocio, ${currency}. No se convierten otras monedas.`,
  }),
  tooLarge: (max: number): Localized => ({
    ja: `${max.toLocaleString('ja')}以下で入力してください。`,
    en: `Enter at most ${max.toLocaleString('en')}.`,
    es: `El máximo es ${max.toLocaleString('es')}.`,
  }),
};

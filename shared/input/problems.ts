import type { Localized } from '../languages';

/** What a form shows under a field whose value is refused. */
export const problems = {
  required: { ja: '入力してください。', en: 'Fill this in.', es: 'Rellena este campo.' },
  invalid: {
    ja: 'この値は使えません。',
    en: 'This value is not valid.',
    es: 'Este valor no es válido.',
  },
  notAChoice: {
    ja: '一覧から選んでください。',
    en: 'Choose one of the options.',
    es: 'Elige una de las opciones.',
  },
  notAnEmail: {
    ja: 'name@example.com の形式で入力してください。',
    en: 'Enter an address like name@example.com.',
    es: 'Escribe una dirección como nombre@ejemplo.com.',
  },
  brokenText: {
    ja: '使用できない文字が含まれています。',
    en: 'This contains a character that cannot be stored.',
    es: 'Contiene un carácter que no se puede guardar.',
  },
  tooDeep: {
    ja: 'データの入れ子が深すぎます。',
    en: 'This is nested too deeply.',
    es: 'Tiene demasiados niveles anidados.',
  },
  notACode: (digits: number): Localized => ({
    ja: `${digits}桁の数字を入力してください。`,
    en: `Enter the ${digits} digits.`,
    es: `Escribe los ${digits} dígitos.`,
  }),
  tooShort: (min: number): Localized => ({
    ja: `${min}文字以上で入力してください。`,
    en: `Use at least ${min} characters.`,
    es: `Usa al menos ${min} caracteres.`,
  }),
  tooLong: (max: number): Localized => ({
    ja: `${max}文字以内で入力してください。`,
    en: `Use at most ${max} characters.`,
    es: `Usa como máximo ${max} caracteres.`,
  }),
  tooMany: (max: number): Localized => ({
    ja: `${max}件までです。`,
    en: `The limit is ${max}.`,
    es: `El máximo es ${max}.`,
  }),
  outOfRange: (min: number, max: number): Localized => ({
    ja: `${min}〜${max}の整数で入力してください。`,
    en: `Enter a whole number from ${min} to ${max}.`,
    es: `Escribe un número entero entre ${min} y ${max}.`,
  }),
};

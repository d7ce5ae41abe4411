import type { Localized } from '@shopbell/shared/languages';
import type { CheckName } from './check-text';

/** What a person is told when the AI kept failing a check. */
export const failureReasons: Record<CheckName, Localized> = {
  offer: {
    ja: '返金・割引・プレゼントの申し出が含まれていた',
    en: 'it offered a refund, a discount or a gift',
    es: 'ofrecía un reembolso, un descuento o un regalo',
  },
  link: {
    ja: '指定していないURLが含まれていた',
    en: 'it had a web address that you did not give',
    es: 'incluía una dirección web que no has indicado',
  },
  emailAddress: {
    ja: '指定していないメールアドレスが含まれていた',
    en: 'it had an e-mail address that you did not give',
    es: 'incluía un correo electrónico que no has indicado',
  },
  phoneNumber: {
    ja: '指定していない電話番号が含まれていた',
    en: 'it had a phone number that you did not give',
    es: 'incluía un teléfono que no has indicado',
  },
  price: {
    ja: '指定していない金額が含まれていた',
    en: 'it had a price that you did not give',
    es: 'incluía un precio que no has indicado',
  },
  percentage: {
    ja: '指定していない割合（％）が含まれていた',
    en: 'it had a percentage that you did not give',
    es: 'incluía un porcentaje que no has indicado',
  },
  tooManyKeywords: {
    ja: 'キーワードが設定の上限を超えていた',
    en: 'it had more keywords than your setting allows',
    es: 'tenía más palabras clave de las que permite tu ajuste',
  },
  switchedOffKeyword: {
    ja: '返信に使わない設定のキーワードが含まれていた',
    en: 'it had a keyword that is switched off for replies',
    es: 'incluía una palabra clave desactivada para las respuestas',
  },
  foreignKeyword: {
    ja: '別の言語のキーワードが含まれていた',
    en: 'it had a keyword in another language',
    es: 'incluía una palabra clave en otro idioma',
  },
  avoidedWord: {
    ja: '使わないよう設定した言葉が含まれていた',
    en: 'it had one of your words to avoid',
    es: 'incluía una de las palabras que quieres evitar',
  },
  tooLong: {
    ja: 'Googleの上限より長かった',
    en: 'it was longer than Google allows',
    es: 'era más largo de lo que admite Google',
  },
  preamble: {
    ja: 'AIの前置きや注釈が含まれていた',
    en: 'it had the AI’s own remarks in it',
    es: 'incluía comentarios de la propia IA',
  },
  markdown: {
    ja: 'Googleでは表示できない書式記号が含まれていた',
    en: 'it had formatting marks that Google cannot show',
    es: 'tenía marcas de formato que Google no puede mostrar',
  },
  placeholder: {
    ja: '「〇〇様」のような空欄が残っていた',
    en: 'it had a blank left to fill in',
    es: 'tenía un hueco sin rellenar',
  },
  wrongLanguage: {
    ja: '指定と異なる言語で書かれていた',
    en: 'it was in the wrong language',
    es: 'estaba en otro idioma',
  },
  echo: {
    ja: '口コミの文章をそのまま繰り返していた',
    en: 'it repeated the reviewer’s own words',
    es: 'repetía las palabras de la reseña',
  },
  loop: {
    ja: '同じ文を繰り返していた',
    en: 'it said the same sentence twice',
    es: 'repetía la misma frase',
  },
  cutOff: { ja: '途中で切れていた', en: 'it was cut off', es: 'estaba cortado' },
};

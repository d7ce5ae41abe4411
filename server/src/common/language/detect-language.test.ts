import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { textLanguages } from '@shopbell/shared/languages';
import { clearLanguageOf, detectLanguage, isDetectable } from './detect-language';

const sentences = Object.entries({
  ar: 'الطعام لذيذ جدا والخدمة ممتازة وسنعود مرة أخرى',
  cs: 'Výborné jídlo a velmi příjemná obsluha, určitě přijdeme znovu.',
  de: 'Vielen Dank für Ihren Besuch, wir freuen uns auf das nächste Mal.',
  el: 'Πολύ νόστιμο φαγητό και ευγενικό προσωπικό.',
  en: 'Thank you for coming to 麺屋こはる, we hope to see you again soon.',
  es: 'Muchas gracias por su visita, esperamos verle de nuevo muy pronto.',
  fi: 'Ruoka oli todella hyvää ja palvelu ystävällistä.',
  fr: 'Le bouillon était délicieux et nous reviendrons avec plaisir.',
  he: 'האוכל היה מצוין והשירות אדיב',
  id: 'Makanannya enak sekali dan pelayanannya sangat ramah.',
  ja: 'Tonkotsu ramen がとても美味しかったです。',
  km: 'ម្ហូបឆ្ងាញ់ណាស់ សេវាកម្មល្អ',
  ko: '국물이 진하고 직원분들이 친절해요.',
  nl: 'Heerlijk gegeten en het personeel was erg vriendelijk.',
  pl: 'Bardzo smaczne jedzenie i miła obsługa, na pewno wrócimy.',
  sv: 'Maten var väldigt god och vi kommer gärna tillbaka.',
  th: 'อาหารอร่อยมาก พนักงานบริการดี',
  vi: 'Món ăn rất ngon và nhân viên phục vụ nhiệt tình.',
  'zh-Hans': '这家店的ラーメン很好吃，服务员也很热情，下次还会再来。',
  'zh-Hant': '這家店的湯頭很濃郁，服務也很親切。',
});

describe('detectLanguage', () => {
  test.each(sentences)('reads %s', (language, text) => {
    expect(detectLanguage(text, 'it')).toBe(language);
  });

  test.each(['', '👍🍜', '10/10', 'ok', 'ramen', '¯\\_(ツ)_/¯', 'ಠ_ಠ', 'https://example.com/menu'])(
    'gives the fallback for "%s"',
    text => {
      expect([detectLanguage(text, 'ja'), detectLanguage(text, 'es')]).toEqual(['ja', 'es']);
    },
  );

  test.each([
    ['最高', 'ja'],
    ['餃子最高', 'ja'],
    ['接客態度最悪', 'ja'],
    ['店内綺麗', 'ja'],
    ['很好吃', 'zh-Hant'],
    ['服务不错', 'zh-Hans'],
    ['Delicious', 'en'],
    ['Ｇｒｅａｔ　ｆｏｏｄ', 'en'],
    ['Très bon', 'fr'],
    ['खाना बहुत स्वादिष्ट था', 'hi'],
  ])('at a Japanese shop, "%s" is %s', (text, language) => {
    expect(detectLanguage(text, 'ja')).toBe(language);
  });

  test("lets the shop's language settle a close call, but not a clear one", () => {
    expect(detectLanguage('Excelente', 'es')).toBe('es');
    expect(detectLanguage('Excelente', 'pt')).toBe('pt');
    expect(detectLanguage('很好吃', 'zh-Hans')).toBe('zh-Hans');
    expect(detectLanguage('Muito bom', 'es')).toBe('pt');
    expect(detectLanguage('ｳﾏｲ', 'es')).toBe('ja');
  });

  test('names an offered language for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text =>
        textLanguages.includes(detectLanguage(text, 'ja')),
      ),
    );
  });
});

describe('clearLanguageOf', () => {
  test.each(sentences)('is sure of a sentence in %s', (language, text) => {
    expect(clearLanguageOf(text)).toBe(language);
  });

  test.each(['Merci', '最高', 'ramen gyoza karaage tonkotsu'])('is not sure of "%s"', text => {
    expect(clearLanguageOf(text)).toBeUndefined();
  });

  test('takes Malay for Indonesian, and says that it does', () => {
    expect(clearLanguageOf('Makanan sangat sedap dan kedai ini sentiasa bersih.')).toBe('id');
    expect([isDetectable('ms'), isDetectable('id')]).toEqual([false, true]);
  });
});

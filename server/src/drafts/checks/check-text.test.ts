import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { textLanguages } from '@shopbell/shared/languages';
import { phrasebooks, say } from '../../../../dev/fakes/ai/phrasebook';
import { plainThanks } from '../../../../dev/fakes/ai/plain-thanks';
import { checkText } from './check-text';
import { findNearCopy, similarity } from './near-copy';

const names = ['らーめん鈴屋', '店主 山田', '田中太郎', 'The Hungry Bear'];
const keywords = ['らーめん', 'ramen'].map(text => ({
  text,
  lang: 'ja',
  spellings: [],
  usedInReplies: true,
}));

const failed = (lang, text, changes = {}) =>
  checkText(text, {
    lang,
    findKeywords: compileKeywords(keywords, names),
    keywordCap: 1,
    supplied: [],
    names,
    quotable: '',
    avoidWords: [],
    maxBytes: 4096,
    ...changes,
  }).map(({ check }) => check);

describe('ordinary good replies pass', () => {
  test.each([
    ['en', 'Feel free to drop by, and don’t hesitate to ask about our gluten-free dessert.'],
    ['en', 'We are a smoke-free shop with a free parking lot. Come when you have a free moment.'],
    ['en', 'Thank you for your complimentary words! You can count on us.'],
    ['en', 'We are glad that you found the perfect gift. We offer our apologies for the wait.'],
    ['en', 'Sorry for the late reply. That mistake is on us, and we will learn from it.'],
    ['en', 'We reopen on 2027-05-01 and serve 11:30-14:00 and 17.30-22.00, 7 days a week.'],
    ['en', 'Of course! Here’s to your next visit. Thanks for the 5 stars :)'],
    ['en', 'Thank you, 田中太郎!\n\nWarm regards,\n- The team'],
    ['en', 'Thank you so much! See you soon'],
    ['en', 'Arigato! We love making tonkotsu, shoyu and karaage.'],
    ['en', 'Thanks!'],
    ['ja', 'ありがとうございます。またお待ちしております。ありがとうございます。'],
    ['fr', 'Merci !'],
    ['fr', 'Merci, The Hungry Bear !'],
    ['fr', 'Toute l’équipe de らーめん鈴屋 vous remercie. À bientôt pour un ramen !\n\n店主 山田'],
    ['fr', 'Bravo pour votre remise en forme ! Nous visons une réduction du temps d’attente.'],
    ['fr', 'Nous voulons vous offrir un accueil parfait, de 11h30 à 14h, dès le 01.05.2027.'],
    ['es', '¡Gracias! Tus palabras son un regalo. Te invitamos a volver: vale la pena.'],
    ['es', '¡Muchas gracias por tu visita!'],
    ['pt', 'Obrigado pela visita! Lamentamos o seu descontentamento.'],
    ['it', 'Grazie mille! Il brodo è buono e non lo diamo per scontato.'],
    [
      'de',
      'Danke! Unsere glutenfreien Nudeln gibt es ab dem 1.5.2027, kostenlose Parkplätze auch.',
    ],
    ['de', 'Es tut uns leid, dass es übermäßig voll war.'],
    ['ja', 'ありがとうございます'],
    ['ja', '感謝！'],
    ['ja', '田中太郎様、サービスをお褒めいただき光栄です(*^^*) 11:00〜14:00、5月1日も営業します♪'],
    ['ja', '十割そばと二八そばをご用意しております。プレゼントに選んでいただき嬉しいです。'],
    [
      'ja',
      'ご返信が遅くなり申し訳ございません。無料Wi-Fiもございます。改めてご連絡を差し上げます。',
    ],
    ['ko', '감사합니다~~ 또 오세요~~'],
    ['zh-Hans', '谢谢！招待不周，十分抱歉，元旦照常营业。'],
    ['zh-Hant', '謝謝您！歡迎和朋友一塊來。'],
    ['th', 'ขอบคุณค่ะ'],
    ['id', 'Terima kasih, sampai jumpa lagi!'],
    ['ms', 'Terima kasih kerana sudi singgah di kedai kami.'],
    ['sv', 'Tack så mycket, och grattis till att ni har gift er!'],
    ['no', 'Tusen takk for besøket. Velkommen tilbake!'],
    ['sr', 'Hvala vam puno na poseti i lepim rečima.'],
    ['uk', 'Щиро дякуємо за ваш відгук!'],
    ['ar', 'شكرًا جزيلًا على زيارتكم، ونتطلع لرؤيتكم قريبًا.'],
    ['hi', 'आपकी समीक्षा के लिए बहुत धन्यवाद।'],
  ])('%s: %s', (lang, text) => expect(failed(lang, text)).toEqual([]));

  test('a plain thank-you in each of the other languages', () => {
    const others = textLanguages.filter(lang => phrasebooks.every(book => book.language !== lang));
    expect(others.filter(lang => failed(lang, plainThanks[lang]).length > 0)).toEqual([]);
  });

  test.each(phrasebooks)('every sentence that the stand-in says in $language', book => {
    const { greeting, ...lines } = book.lines;
    const sentences = Object.entries(lines).flatMap(([kind, wordings]) =>
      wordings.map((_, variant) => say(book, { kind, variant, keyword: 'ramen' })),
    );
    const refused = sentences.filter(text => failed(book.language, text).length > 0);
    expect(refused).toEqual([]);
  });
});

describe('faults are found', () => {
  test.each([
    ['en', 'We will refund your meal.'],
    ['en', 'Show this for a free drink.'],
    ['en', 'Next time, dessert is on us.'],
    ['en', 'Your next visit will be free.'],
    ['ja', '次回は餃子をサービスいたします。'],
    ['ja', '全額返金いたします。'],
    ['ja', '次回使えるｸｰﾎﾟﾝをお渡しします。'],
    ['es', 'La próxima vez te invitamos a un café.'],
    ['es', 'Le devolveremos el dinero.'],
    ['fr', 'Le dessert vous sera offert.'],
    ['de', 'Der nächste Kaffee geht aufs Haus.'],
    ['it', 'Le faremo uno sconto.'],
    ['pt', 'A sobremesa é por conta da casa.'],
    ['nl', 'U krijgt uw geld terug.'],
    ['ro', 'Vă oferim o reducere.'],
    ['ru', 'Мы вернём вам деньги.'],
    ['tr', 'İndirim yapacağız.'],
    ['id', 'Kami akan memberikan diskon.'],
    ['vi', 'Chúng tôi sẽ hoàn tiền.'],
    ['th', 'ครั้งหน้ามีส่วนลดให้ค่ะ'],
    ['ko', '다음에 음료를 서비스로 드리겠습니다.'],
    ['zh-Hans', '下次为您免单。'],
    ['zh-Hant', '我們會退費給您。'],
    ['sv', 'Nästa kaffe är gratis.'],
  ])('an offer in %s: %s', (lang, text) => expect(failed(lang, text)).toEqual(['offer']));

  test.each([
    ['wrongLanguage', 'fr', 'Thank you so much!'],
    ['wrongLanguage', 'fr', 'ありがとう'],
    ['wrongLanguage', 'fr', 'Merci beaucoup pour votre visite et vos mots. Thank you for coming.'],
    ['wrongLanguage', 'fr', 'Merci beaucoup pour votre visite, notre テラス ouvre en mai.'],
    ['wrongLanguage', 'pt', 'Muchas gracias por su reseña, esperamos volver a verle pronto.'],
    ['wrongLanguage', 'ja', '谢谢您！'],
    ['wrongLanguage', 'zh-Hant', '感谢您的评价，欢迎再来。'],
    ['wrongLanguage', 'ms', 'Thank you for your review.'],
    ['wrongLanguage', 'en', '👍'],
    ['placeholder', 'ja', '〇〇様、ありがとうございます。'],
    ['placeholder', 'ja', '【お客様名】様、ありがとうございます。'],
    ['placeholder', 'es', 'Gracias, {nombre}.'],
    ['placeholder', 'es', '{{Gracias por venir.'],
    ['placeholder', 'en', 'Thank you, <reviewer>.'],
    ['link', 'en', 'Thank you. See suzuya.co.jp/menu.'],
    ['link', 'ja', '詳しくはｗｗｗ．ｅｘａｍｐｌｅ．ｃｏｍをご覧ください。'],
    ['phoneNumber', 'ja', '０７５ー１２３ー４５６７までお電話ください。'],
    ['phoneNumber', 'fr', 'Appelez-nous au 01.23.45.67.89.'],
    ['phoneNumber', 'es', 'Llámenos al +34 612 34 56 78.'],
    ['phoneNumber', 'en', 'Call us at (555) 123-4567.'],
    ['price', 'ja', 'ランチは１，２００円です。'],
    ['price', 'ja', 'ランチは千円です。'],
    ['price', 'es', 'El menú cuesta 12,50 €.'],
    ['price', 'en', 'Lunch is $12.'],
    ['price', 'ko', '점심은 9,000원입니다.'],
    ['percentage', 'ja', '国産小麦１００％です。'],
    ['percentage', 'en', 'We are ninety percent full.'],
    ['preamble', 'ja', '以下が返信案です。\nありがとうございます。'],
    ['preamble', 'fr', 'Réponse : Merci beaucoup.'],
    ['preamble', 'en', 'Here’s a draft reply: Thank you!'],
    ['preamble', 'en', 'Thank you!\n\n(Note: I kept it short.)'],
    ['preamble', 'en', 'I’m sorry, but I can’t help with that request.'],
    ['preamble', 'en', 'Thank you! This is a rewritten version of the original text.'],
    ['preamble', 'en', 'Thank you! We left out the rejectedWords.'],
    ['markdown', 'en', '# Thanks\nSee you soon.'],
    ['markdown', 'en', 'Thank you for coming.</response>'],
    ['markdown', 'en', 'Thank you for coming.<|im_end|>'],
    ['markdown', 'en', 'Thank you.\\nSee you soon.'],
    ['markdown', 'en', 'We *really* thank you.'],
    ['markdown', 'en', 'Thank you for:\n- coming\n- writing'],
    ['cutOff', 'en', 'Thank you for your kind words, and we'],
    ['cutOff', 'en', 'Thank you. We are so glad that you enjoyed the broth and hope'],
    ['cutOff', 'ja', 'ありがとうございます。またのご来店を'],
    ['tooLong', 'ja', 'あ'.repeat(1366)],
  ])('%s in %s, case %#', (check, lang, text) => expect(failed(lang, text)).toEqual([check]));
});

test('a reply may pick up a review’s words, but not hand the review back', () => {
  const quotable =
    'The broth was rich and the noodles were firm. The staff made us feel at home. We will be back.';
  const answer =
    'Thank you! We are glad that the broth was rich and that our staff made you feel at home.';
  expect(failed('en', answer, { quotable })).toEqual([]);
  expect(failed('en', quotable.replace('rich', 'very deep'), { quotable })).toEqual(['echo']);
  expect(failed('en', 'Thank you!', { quotable: 'Thank you!' })).toEqual([]);
});

describe('what the owner supplied', () => {
  test.each([
    ['予約は https://www.suzuya.jp/ から', 'Book at suzuya.jp.', 'Book at suzuya.jp.example.com.'],
    ['Hello@Suzuya.jp', 'Write to hello@suzuya.jp.', 'Write to info@suzuya.jp.'],
    ['ランチは１，２００円', 'Lunch is 1200 yen.', 'Lunch is $1,200.'],
    ['El menú cuesta 12,50 €', 'Lunch is €12.5.', 'Lunch is €125.'],
    ['say lunch is 900', 'Lunch is ¥900.', 'Lunch is ¥90.'],
    ['学生は10%割引', 'Students get a 10% discount.', 'Students get a 20% discount.'],
    ['替え玉は無料', 'You get a free refill.', 'You get a refund.'],
    ['返金はできません', 'We cannot give refunds.', 'We will refund you.'],
  ])('%s allows that and no more', (supplied, allowed, refused) => {
    expect(failed('en', allowed, { supplied: [supplied] })).toEqual([]);
    expect(failed('en', refused, { supplied: [supplied] })).toHaveLength(1);
  });
});

test('a text fails the cap exactly when it is over it, in any language', () => {
  const count = fc.integer({ min: 0, max: 4 });
  fc.assert(
    fc.property(
      fc.constantFrom(...textLanguages),
      fc.string({ unit: 'grapheme' }),
      count,
      count,
      (lang, filler, uses, keywordCap) => {
        const text = `らーめん鈴屋 ${` ﾗｰﾒﾝ ${filler}`.repeat(uses)}`;
        expect(failed(lang, text, { keywordCap }).includes('tooManyKeywords')).toBe(
          uses > keywordCap,
        );
      },
    ),
  );
});

describe('near copies', () => {
  test('are found in Japanese, where one word differs', () => {
    const sent =
      'この度はご来店いただき誠にありがとうございました。スープを気に入っていただけて大変うれしく思います。またのお越しをスタッフ一同心よりお待ちしております。';
    expect(findNearCopy(sent.replace('スープ', '餃子'), [sent])).toBe(sent);
    expect(
      findNearCopy('ご来店ありがとうございました。またお待ちしております。', [sent]),
    ).toBeUndefined();
  });

  test('begin above a similarity of 0.8', () => {
    expect(similarity('abcdef', 'abcdefg')).toBe(0.8);
    expect(findNearCopy('abcdef', ['abcdefg'])).toBeUndefined();
    expect(findNearCopy('abcdefg', ['abcdefgh'])).toBe('abcdefgh');
  });
});

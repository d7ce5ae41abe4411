import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anonymise, hideName, putInName, revealName } from './reviewer-name';

test.each([
  ['en', 'Thank you, {{name}}.', 'Camille D.', 'Thank you, Camille D.'],
  ['en', 'Thank you, {{ Name }}!', '$& (Bob)', 'Thank you, $& (Bob)!'],
  ['ja', '{{name}}、ありがとうございます。', '田中', '田中様、ありがとうございます。'],
  ['ja', '{{name}}さん、ありがとうございます。', '田中', '田中さん、ありがとうございます。'],
  ['ko', '{{name}}, 감사합니다.', '김민수', '김민수님, 감사합니다.'],
  ['en', 'Thank you, {{name}}! See you.', '', 'Thank you! See you.'],
  ['en', 'Dear {{name}},\nthank you.', '', 'Thank you.'],
  ['fr', 'Bonjour {{name}}, merci !', '', 'Bonjour, merci !'],
  [
    'ja',
    '{{name}}様、ありがとうございます。{{name}}様のお声が励みです。',
    '',
    'ありがとうございます。お客様のお声が励みです。',
  ],
])('%s: "%s" with the name "%s"', (lang, text, name, expected) => {
  expect(putInName(text, name, lang)).toBe(expected);
});

test.each([
  ['Merci Marie, à bientôt !', 'Marie Dubois', 'Merci, à bientôt !'],
  ['So glad you came Marie and thank you.', 'marie dubois', 'So glad you came and thank you.'],
  ['Hi Bob, thanks for coming.', 'Robert Smith', 'Hi, thanks for coming.'],
  ['Dear Mr. Smith, we are sorry.', 'rs1984', 'We are sorry.'],
  [
    '田中様、ありがとうございます。皆様でどうぞ。',
    'Taro Tanaka',
    'ありがとうございます。皆様でどうぞ。',
  ],
  ['お客様の声が励みです。', '佐藤', 'お客様の声が励みです。'],
])('"%s" to %s loses the name', (reply, author, expected) => {
  expect(anonymise(reply, author)).toBe(expected);
});

test('a hidden name comes back as it was, whatever characters it has', () => {
  const word = fc.stringMatching(/^[A-Za-z田中.*+$[\\-]{1,6}$/);
  fc.assert(
    fc.property(word, word, (given, family) => {
      const author = `${given} ${family}`;
      const reply = `Dear ${author}, thank you. See you, ${given}!`;
      expect(revealName(hideName(reply, author), author)).toBe(reply);
    }),
  );
});

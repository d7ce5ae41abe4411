import fc from 'fast-check';
import { expect, test } from 'vitest';
import { originalText } from './original-text';

test.each([
  ['(Translated by Google) Very good\n\n(Original)\nTrès bon', 'Très bon'],
  ['(Translated by Google)\nVery good\n\n(Original) Très bon', 'Très bon'],
  ['Très bon\n\n(Translated by Google)\nVery good', 'Très bon'],
  ['Très bon\r\n\r\n(Translated by Google) Very good', 'Très bon'],
  ['(Translated by Google) Very good', 'Very good'],
  ['（Google による翻訳）おいしい\n\n（原文）\n맛있어요', '맛있어요'],
  ["(Traduit par Google) Très bon\n\n(Texte d'origine)\nVery good", 'Very good'],
  ['(Google 번역 제공) 맛있어요\n\n(원문)\nおいしい', 'おいしい'],
])('%j was written as %j', (comment, original) => {
  expect(originalText(comment)).toBe(original);
});

test.each([
  'We had two bowls:\n\n(Original) 9/10\n(Spicy) 7/10',
  'The menu (Translated by Google) made us laugh',
  ' spaces stay ',
  '',
])('%j holds no translation', comment => {
  expect(originalText(comment)).toBe(comment);
});

test('both forms give the same original, so that a change of form never looks like an edit', () => {
  const paragraphs = fc
    .array(fc.string({ unit: 'grapheme' }), { minLength: 1 })
    .map(parts => parts.join('\n\n').trim());
  fc.assert(
    fc.property(
      paragraphs,
      paragraphs,
      fc.constantFrom(' ', '\n'),
      (original, translation, gap) => {
        const translated = `(Translated by Google)${gap}${translation}`;
        fc.pre(original !== '');
        expect(originalText(`${translated}\n\n(Original)${gap}${original}`)).toBe(original);
        expect(originalText(`${original}\n\n${translated}`)).toBe(original);
      },
    ),
  );
});

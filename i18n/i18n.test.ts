import { displayLanguages } from '@shopbell/shared/languages';
import { i18n } from '.';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const textsOf = language => flatten(i18n.getResourceBundle(language, 'translation'));

const slotsByKey = language =>
  Object.fromEntries(
    textsOf(language)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, [...new Set(text.match(/{{\w+/g))].sort()]),
  );

test.each(['ja', 'es'])('%s has the keys and slots of English', language => {
  expect(slotsByKey(language)).toEqual(slotsByKey('en'));
});

test.each(['en', 'es'])('%s has a singular for every plural', language => {
  const keys = textsOf(language).map(([key]) => key);
  expect(keys.filter(key => !keys.includes(key.replace(/_other$/, '_one')))).toEqual([]);
});

test.each(displayLanguages)('%s has no empty text', language => {
  expect(textsOf(language).filter(([, text]) => text === '')).toEqual([]);
});

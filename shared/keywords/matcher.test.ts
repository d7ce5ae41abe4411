import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { foldKeyword } from './fold';
import { compileKeywords } from './matcher';
import { toSegments } from './segments';

const keyword = (text, spellings = []) => ({ text, lang: 'ja', spellings });

const ranges = (keywords, text, exempt = []) =>
  compileKeywords(
    keywords.map(each => keyword(each)),
    exempt,
  )(text).map(({ start, end }) => `${start}-${end}`);

describe('matching', () => {
  test.each([
    ['the longest, in any width', ['ラーメン', '京都ラーメン'], '🍜京都ﾗｰﾒﾝ', ['2-8']],
    [
      'the longest, though it starts later',
      ['京都駅', '駅前ラーメン'],
      '京都駅前ラーメン',
      ['2-8'],
    ],
    ['either kana', ['ギョーザ'], 'ｷﾞｮｰｻﾞとぎょーざ', ['0-6', '7-11']],
    ['no part of a voiced kana', ['ハンバーク'], 'ﾊﾝﾊﾞｰｸﾞ', []],
    ['Japanese without the space', ['京都 ラーメン'], '京都ラーメン', ['0-6']],
    ['Japanese with any space', ['京都 ラーメン'], '京都\u3000ラーメン', ['0-7']],
    ['nothing across a space that the keyword lacks', ['京都'], '東京 都内', []],
    ['English only with the space', ['ice cream'], 'icecream, ice\u00a0 cream', ['10-20']],
    ['capitals', ['Café'], 'CAFÉ', ['0-4']],
    ['a combining accent', ['Café'], 'cafe\u0301', ['0-5']],
    ['nothing with another accent', ['cafe'], 'café cafe\u0301', []],
    ['whole Latin words', ['té'], 'estén, también', []],
    ['whole Cyrillic words', ['чай'], 'случай, Чай', ['8-11']],
    ['whole Greek words', ['γύρος'], 'ΓΎΡΟΣ πιτογύρος', ['0-5']],
    ['whole numbers', ['24時間'], '124時間、２４時間', ['6-10']],
    [
      'a shorter keyword where the longer ends inside a word',
      ['tea', 'tea set'],
      'tea setting',
      ['0-3'],
    ],
    ['a Latin word among Japanese', ['ramen'], '当店のramenです', ['3-8']],
    ['Korean before a particle', ['라멘'], '라멘을', ['0-2']],
    ['decomposed Korean', ['라멘'], '라멘을'.normalize('NFD'), ['0-5']],
    ['text, never a pattern', ['C++ (kids)'], 'our C++ (kids) class', ['4-14']],
    ['no wildcard', ['a.c', '.*'], 'abc', []],
    ['a curly apostrophe', ["chef's table"], 'Chef’s table', ['0-12']],
    [
      'German and Turkish capitals',
      ['Weißbier', 'iskender'],
      'WEISSBIER İSKENDER',
      ['0-9', '10-18'],
    ],
    ['through invisible characters', ['ramen'], 'ra\u00admen', ['0-6']],
    ['a word before a symbol', ['ramen'], 'Ramen™', ['0-5']],
    ['nothing for a blank keyword', [' ', '\u200b'], 'a \u200b b', []],
  ])('finds %s', (_, keywords, text, expected) => {
    expect(ranges(keywords, text)).toEqual(expected);
  });

  test('counts every spelling as its keyword, and tells their languages', () => {
    const gyoza = keyword('自家製餃子', [
      { lang: 'fr', text: 'gyozas maison' },
      { lang: 'en', text: 'gyozas' },
      { lang: 'es', text: 'Gyozas' },
    ]);
    expect(compileKeywords([keyword('ramen'), gyoza])('自家製餃子, gyozas maison, gyozas')).toEqual(
      [
        { start: 0, end: 5, keyword: gyoza, langs: ['ja'] },
        { start: 7, end: 20, keyword: gyoza, langs: ['fr'] },
        { start: 22, end: 28, keyword: gyoza, langs: ['en', 'es'] },
      ],
    );
  });

  test('skips a match inside the name or the signature, and no other', () => {
    const exempt = ['京都ラーメン はな', 'ラーメン職人 田中', ''];
    expect(ranges(['ラーメン'], '京都ﾗｰﾒﾝはなのラーメン\nラーメン職人 田中', exempt)).toEqual([
      '9-13',
    ]);
    expect(ranges(['Hana lunch set'], 'The Hana lunch set', ['Hana'])).toEqual(['4-18']);
  });

  test('folds twins alike, and different keywords apart', () => {
    expect(foldKeyword(' 京都 ﾗｰﾒﾝ')).toBe(foldKeyword('京都らーめん'));
    expect(foldKeyword('ＩＣＥ  Cream')).toBe(foldKeyword('ice cream'));
    expect(foldKeyword('ice cream')).not.toBe(foldKeyword('icecream'));
    expect(foldKeyword('té')).not.toBe(foldKeyword('te'));
  });
});

describe('for any keywords and text', () => {
  const letters = [...'aAbéßΣя1+(.らラﾗーがギ京𠮷라멘🍜', 'ｷﾞ', 'e\u0301'];
  const written = (units, options) => fc.string({ unit: fc.constantFrom(...units), ...options });
  const phrase = written(letters, { minLength: 1, maxLength: 3 });
  const phrases = fc.array(phrase, { minLength: 1, maxLength: 12 });
  const prose = written([...letters, ' ', '\n'], { maxLength: 80, size: 'max' });
  const anything = fc.oneof(prose, fc.string({ unit: 'binary' }));

  test('the segments are the text, and each marked one is its keyword', () => {
    fc.assert(
      fc.property(phrases, anything, (texts, text) => {
        const matches = compileKeywords(texts.map(each => keyword(each)))(text);
        const segments = toSegments(text, matches);
        expect(segments.map(segment => segment.text).join('')).toBe(text);
        expect(segments.filter(each => each.marked).map(each => foldKeyword(each.text))).toEqual(
          matches.map(match => foldKeyword(match.keyword.text)),
        );
      }),
    );
  });

  test('a keyword is found each time that it is written', () => {
    const visible = anything.filter(text => foldKeyword(text) !== '' && !text.includes('|'));
    fc.assert(
      fc.property(visible, fc.integer({ min: 1, max: 4 }), (text, times) => {
        expect(ranges([text], Array(times).fill(text).join(' | '))).toHaveLength(times);
      }),
    );
  });

  test('neither case, Unicode form nor the order of the keywords changes the count', () => {
    fc.assert(
      fc.property(phrases, prose, (texts, text) => {
        const { length } = ranges(texts, text);
        expect(ranges(texts, text.toUpperCase())).toHaveLength(length);
        expect(ranges(texts, text.normalize('NFKD'))).toHaveLength(length);
        expect(ranges([...texts].reverse(), text)).toHaveLength(length);
      }),
    );
  });

  test('nothing counts inside an exempt phrase', () => {
    fc.assert(
      fc.property(phrases, prose, (texts, name) => {
        expect(ranges(texts, name, [name])).toEqual([]);
      }),
    );
  });
});

import type { TextLanguage } from '@shopbell/shared/languages';

/** Japanese seldom runs longer than this without kana. */
const LONGEST_KANJI_ONLY = 10;

type ByteRange = [first: number, last: number];

const bytesIn = ([first, last]: ByteRange) =>
  Array.from({ length: last - first + 1 }, (_, offset) => first + offset);

/** A block of a national two-byte encoding: the characters that its country writes with. */
function repertoire(encoding: string, leads: ByteRange, trails: ByteRange): Set<string> {
  const decoder = new TextDecoder(encoding);
  return new Set(
    bytesIn(leads).flatMap(lead =>
      bytesIn(trails).map(trail => decoder.decode(Uint8Array.of(lead, trail))),
    ),
  );
}

const japanese = repertoire('shift_jis', [0x88, 0xea], [0x40, 0xfc]);
const simplified = repertoire('gb2312', [0xb0, 0xf7], [0xa1, 0xfe]);
const traditional = repertoire('big5', [0xa4, 0xc6], [0x40, 0xfe]);

// Japan's standard holds these too: words of Chinese, then forms that Japanese has replaced.
const unusedInJapanese =
  /[很吃喝們這麼沒个之也嘛呀哦挺]|[來會對點價氣樣實覺讚廳體關與當從發經邊區處號讓續滿雙輕亂舊壞惡樂歡數總應擇據爲兩單國學賣聽變靜隨顯驗鹽麥]/u;
const chineseWords = /可以|服務|口味|便宜|好食|不好|非常好/u;

const marksChinese = (character: string) =>
  unusedInJapanese.test(character) ||
  (!japanese.has(character) && (simplified.has(character) || traditional.has(character)));

function chineseVariant(han: string[], likely?: TextLanguage): TextLanguage | undefined {
  const lead = han.reduce(
    (sum, character) =>
      sum + Number(simplified.has(character)) - Number(traditional.has(character)),
    0,
  );
  if (lead !== 0) return lead > 0 ? 'zh-Hans' : 'zh-Hant';
  // Google Maps is closed to mainland China, so most of its Chinese is Traditional.
  return likely && (likely === 'zh-Hans' ? likely : 'zh-Hant');
}

/** The language of text in Han characters and kana. `likely` settles what its script leaves open. */
export function hanLanguage(text: string, likely?: TextLanguage): TextLanguage | undefined {
  const han = text.match(/\p{sc=Han}/gu) ?? [];
  const kana = text.match(/[\p{sc=Hiragana}\p{sc=Katakana}]/gu) ?? [];
  const chinese = han.filter(marksChinese);
  // A Chinese review may quote a dish in kana, or borrow の.
  const quotesKana = chinese.length > 1 && kana.length * 2 < han.length;
  if (kana.length > 0 && !quotesKana) return 'ja';
  const isChinese =
    chinese.length > 0 || chineseWords.test(text) || han.length > LONGEST_KANJI_ONLY;
  return isChinese ? chineseVariant(han, likely) : undefined;
}

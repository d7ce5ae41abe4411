import type { Check } from './text-rules';

interface Particular {
  written: string;
  /** Equal for two ways of writing the same thing. */
  key: string;
}

type Finder = (text: string) => Particular[];

const digitsOf = (text: string) => text.replace(/\D/g, '');

const finder =
  (pattern: RegExp, keyOf: (written: string) => string): Finder =>
  text =>
    (text.match(pattern) ?? []).map(written => ({ written, key: keyOf(written) }));

/** Fails a text that has something which the owner's own words do not. */
function unsupplied(find: Finder, findSupplied = find): Check {
  return (text, { supplied }) => {
    const known = findSupplied(supplied.join('\n').normalize('NFKC')).map(({ key }) => key);
    return find(text.normalize('NFKC')).find(({ key }) => !known.includes(key))?.written;
  };
}

const EMAIL = /[\w.+-]{1,64}@[a-z\d-]+(\.[a-z\d-]+)+/gi;
export const emailAddress = unsupplied(finder(EMAIL, address => address.toLowerCase()));

// Without a scheme, only in lower case: "Thanks.It was" has merely lost a space.
const LINK =
  /([Hh]ttps?:\/\/|HTTPS?:\/\/|www\.|WWW\.)[!-~]+|\b([A-Za-z\d-]{1,63}\.){1,8}(com|net|org|info|biz|shop|store|site|online|app|page|link|xyz|cafe|example|io|co|me|ly|gl|ee|eu|us|uk|jp|es|mx|fr|de|it|pt|br|nl|kr|cn|tw|th|id|ru|tr|ro|vn)\b(\/[!-~]*)?/g;
const findLinks = finder(LINK, link =>
  link.toLowerCase().replace(/^(https?:\/\/)?(www\.)?|[/.,;:!?)"']+$/g, ''),
);
export const link = unsupplied(text => findLinks(text.replace(EMAIL, ' ')));

const DATES_AND_HOURS =
  /(?<![\d.-])((19|20)\d\d[-./] ?\d\d?[-./] ?\d\d?|\d\d?[-./] ?\d\d?[-./] ?(19|20)\d\d|(19|20)\d\d ?[-–] ?(19|20)\d\d|[0-2]?\d[.:][0-5]\d\.? ?[-–] ?[0-3]?\d[.:][0-5]\d)(?![-.]?\d)/g;
const PHONE = /\+?\(?\d([ ().\-‐-–−ー]{0,2}\d){6,}/g;
// The last eight digits stay the same with or without a country code.
const findPhones = finder(PHONE, phone => digitsOf(phone).slice(-8));
export const phoneNumber = unsupplied(text => findPhones(text.replace(DATES_AND_HOURS, '/')));

const AMOUNT = String.raw`\d{1,12}(?:[.,]\d{1,3}| \d{3}(?!\d)){0,4}[万千만천]?|[一二三四五六七八九]?[十百千万][一二三四五六七八九十百千万]{0,8}`;
const amountOf = (written: string) =>
  (new RegExp(AMOUNT).exec(written)?.[0] ?? written)
    .replace(/[.,]00?$|(?<=[.,]\d)0$/, '')
    .replace(/[., ](?=\d{3})/g, '')
    .replace(',', '.');

const currencies = {
  yen: '¥|円|jpy|yen(?:es|s)?|ienes?|엔|日[元圓幣币]|[ий]ен[аы]?|เยน|yên',
  euro: '€|eur|euros?|ユーロ|유로|[欧歐]元|евро|avro',
  dollar: String.raw`(?:us|nt|hk|r)?\$|usd|dollars?|dólar(?:es)?|ドル|달러|美[元金]|доллар\p{L}*`,
  other: String.raw`(?![¥€$])\p{Sc}|gbp|chf|pounds?|pesos?|reais|won|원|元|塊|块|baht|บาท|rp\.?|rupiah|руб\p{L}*|tl|lira|lei|đồng|vnd|đ|kr|zł`,
};
const LETTER = String.raw`[\p{sc=Latin}\p{sc=Cyrillic}]`;
const priceFinders = Object.entries(currencies).map(([currency, unit]) => {
  // A word for money follows its number. Only a sign or a code can lead it.
  const leading = `(?<!${LETTER})(?=[a-z]*\\p{Sc}|jpy|eur|usd|gbp|chf|rp)(?:${unit}) ?(?:${AMOUNT})`;
  const trailing = `(?:${AMOUNT}) ?(?:${unit})(?!${LETTER})`;
  return finder(new RegExp(`${leading}|${trailing}`, 'giu'), it => `${amountOf(it)} ${currency}`);
});
const findPrices: Finder = text => priceFinders.flatMap(find => find(text));

/** An owner who writes "lunch is 900" leaves the currency to the model. */
function findOwnersPrices(text: string): Particular[] {
  const prices = findPrices(text);
  const rest = prices.reduce((left, { written }) => left.replace(written, ' '), text);
  const bare = (rest.match(/\d[\d.,]+\d/g) ?? []).flatMap(written =>
    Object.keys(currencies).map(currency => ({ written, key: `${amountOf(written)} ${currency}` })),
  );
  return [...prices, ...bare];
}
export const price = unsupplied(findPrices, findOwnersPrices);

const PERCENT_WORDS =
  'per ?cent(?:o|\\b)|por ?cie?nto|pour ?cent|prozent|procent|persen|процент|phần trăm|パーセント|퍼센트|เปอร์เซ็นต์';
// 十割 is a kind of soba.
const PERCENTAGE = new RegExp(
  `(?!十割)(?:${AMOUNT}) ?(?:%|${PERCENT_WORDS}|[割折])|(?:%|yüzde |百分之)(?:${AMOUNT})|${LETTER}{1,20} (?:${PERCENT_WORDS})`,
  'giu',
);
// Japanese counts in tenths too: 1割 is 10%.
const findPercentages = finder(PERCENTAGE, it => amountOf(it) + (it.endsWith('割') ? '0' : ''));
export const percentage = unsupplied(text => findPercentages(text.replace(LINK, ' ')));

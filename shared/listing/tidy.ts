const withoutInvisibles = (text: string) =>
  text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');

export const tidyLine = (text: string): string => text.replace(/\s{2,}|[\t\n\r]/g, ' ').trim();

export const tidyParagraphs = (text: string): string =>
  text
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');

const withPlainDashes = (text: string) => withoutInvisibles(text).replace(/[\p{Pd}−ー]/gu, '-');

export const tidyPhone = (text: string): string =>
  withPlainDashes(text).replace(/^\s*(tel(éfono)?|phone|電話(番号)?|☎)[\s.:]*/i, '');

export const tidyPostalCode = (text: string): string =>
  withPlainDashes(text).replace('〒', '').toUpperCase();

export function tidyWebsite(text: string): string {
  const address = withoutInvisibles(text).replace(/。/g, '.').trim();
  return address === '' || /^[a-z]+:\/\//i.test(address)
    ? address.replace(/^\w+/, scheme => scheme.toLowerCase())
    : `https://${address}`;
}

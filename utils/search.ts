const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Ignores case, width and accents. */
export const matchesSearch = (text: string, search: string): boolean =>
  search === '' || fold(text).includes(fold(search).trim());

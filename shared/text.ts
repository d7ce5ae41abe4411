/** Counts as people do more nearly than `length`: 𠮷 and 🍜 are one each. */
export const countCharacters = (text: string): number => Array.from(text).length;

export const firstCharacters = (text: string, count: number): string =>
  Array.from(text).slice(0, count).join('');

export const countBytes = (text: string): number => new TextEncoder().encode(text).length;

/** True also of text made only of zero-width or other invisible characters. */
export const isBlank = (text: string): boolean =>
  !/[^\s\p{Default_Ignorable_Code_Point}]/u.test(text);

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

const simplified = (text: string) =>
  text.normalize('NFKD').replace(LATIN_ACCENTS, '').toLowerCase();

/** Every word of the search must occur in the text, whatever its case, width and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const searched = simplified(text).replace(/\s/g, '');
  return simplified(search)
    .split(/\s+/)
    .every(word => searched.includes(word));
}

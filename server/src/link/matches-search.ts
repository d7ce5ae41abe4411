import type { ManagedLocation } from '../integrations/google/google-locations';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;

const simplified = (text: string): string =>
  text.normalize('NFKD').replace(LATIN_ACCENTS, '').toLowerCase();

/** Every word must occur in the name or the address, whatever its case, width and accents. */
export function matchesSearch({ title, address }: ManagedLocation, search: string): boolean {
  const searched = simplified(title + address).replace(/\s/g, '');
  return simplified(search)
    .split(/\s+/)
    .every(word => searched.includes(word));
}

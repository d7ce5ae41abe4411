const escaped = (character: string) =>
  `\\U${character.codePointAt(0)?.toString(16).padStart(8, '0')}`;

function inAnyCase(character: string): string {
  const forms = [character, character.toLowerCase(), character.toUpperCase()];
  return `[${forms
    .filter(form => form.length === character.length)
    .map(escaped)
    .join('')}]`;
}

/**
 * A PostgreSQL pattern that finds this text, and nothing but it, in NFKC text of either case.
 * ILIKE would fold only a to z in a database with the C locale.
 */
export const searchPattern = (search: string): string =>
  search
    .normalize('NFKC')
    .split(/\s+/)
    .map(word => Array.from(word, inAnyCase).join(''))
    .join('\\s+');

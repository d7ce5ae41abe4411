import { prepared, type PreparedQuery } from './database';

/**
 * Joins queries of one row each into one row, because a round trip costs more than a small query.
 * Each numbers its own parameters from $1, and the result takes all their values, in order.
 */
export function sideBySide(...queries: string[]): PreparedQuery {
  let highest = 0;
  const parts = queries.map((query, place) => {
    const taken = highest;
    const renumbered = query.replace(/\$(\d+)/g, (_, own: string) => {
      const number = taken + Number(own);
      highest = Math.max(highest, number);
      return `$${number}`;
    });
    return `(${renumbered}) part${place}`;
  });
  return prepared(`SELECT * FROM ${parts.join(', ')}`);
}

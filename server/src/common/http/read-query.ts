import type { ClassConstructor } from 'class-transformer';
import { LRUCache } from 'lru-cache';
import { readInput } from './read-input';

/** Longer queries carry a cursor or a code, and seldom come twice. */
const LONGEST_KEPT = 100;

const checked = new LRUCache<string, object>({
  maxSize: 500 * LONGEST_KEPT,
  maxEntrySize: LONGEST_KEPT,
  sizeCalculation: (_, key) => key.length,
});

/** `readInput` for a GET. Every phone sends a route the same few queries, so each is checked once. */
export function readQuery(route: string, shape: ClassConstructor<unknown>, query: unknown): object {
  const key = route + JSON.stringify(query);
  let input = checked.get(key);
  if (!input) {
    input = Object.freeze(readInput(shape, query) as object);
    checked.set(key, input);
  }
  return input;
}

import seedrandom from 'seedrandom';
import { perLocation, type FakeLocation } from './directory';

export interface MapPresence {
  /** By the text searched for. Null leaves the location out of the results. */
  ranks: Record<string, number | null>;
  /** False for a business that only visits its customers. */
  hasPin: boolean;
}

export const presenceOf = perLocation<MapPresence>(() => ({ ranks: {}, hasPin: true }));

/** No two locations share one, so a search's centre tells whose rank is wanted. */
export function pinOf({ id }: FakeLocation) {
  const random = seedrandom(id);
  return { latitude: 35 + random(), longitude: 135 + random() };
}

/** Unless it was set, somewhere on the first page, and the same each time. */
export function rankFor(location: FakeLocation, text: string): number | null {
  const { ranks } = presenceOf(location);
  if (Object.hasOwn(ranks, text)) return ranks[text] ?? null;
  return Math.ceil(seedrandom(location.title + text)() * 18);
}

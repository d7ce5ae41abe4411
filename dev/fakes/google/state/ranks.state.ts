import type { StatePart } from '../google-state';
import { presenceOf, type MapPresence } from '../map-search';

export const state: StatePart<Partial<MapPresence>> = {
  write(location, { ranks, hasPin }) {
    const presence = presenceOf(location);
    presence.ranks = { ...presence.ranks, ...ranks };
    presence.hasPin = hasPin ?? presence.hasPin;
  },
};

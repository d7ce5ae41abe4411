import { useSyncExternalStore } from 'react';
import type { Watchable } from '../services/store';

/** Renders only when what `pick` takes from the value has changed. */
export const useWatched = <Value, Picked>(
  { subscribe, get }: Watchable<Value>,
  pick: (value: Value) => Picked,
): Picked => useSyncExternalStore(subscribe, () => pick(get()));

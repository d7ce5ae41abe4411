import { useEffect, useId, useSyncExternalStore } from 'react';
import { createStore } from '../../services/store';

export const createLayers = () => createStore<string[]>([]);

/** Whether the caller is the last of these layers to have mounted. */
export function useInFront(layers: ReturnType<typeof createLayers>): boolean {
  const id = useId();
  const inFront = useSyncExternalStore(layers.subscribe, () => layers.get().at(-1) === id);
  useEffect(() => {
    layers.set([...layers.get(), id]);
    return () => layers.set(layers.get().filter(other => other !== id));
  }, [layers, id]);
  return inFront;
}

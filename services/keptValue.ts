import type { KeyedStorage } from './storage';
import { createStore } from './store';

type KeptValue<Value> = ReturnType<typeof createStore<Value | undefined>>;

const opened = new WeakMap<KeyedStorage, Record<string, unknown>>();

/** A store that is written through to the device. Every caller of one key gets the same. */
export function keptValue<Value>(storage: KeyedStorage, key: string): KeptValue<Value> {
  const values = opened.get(storage) ?? {};
  opened.set(storage, values);
  return (values[key] ??= open<Value>(storage, key)) as KeptValue<Value>;
}

function open<Value>(storage: KeyedStorage, key: string): KeptValue<Value> {
  const store = createStore<Value | undefined>(undefined);
  void storage.getItem(key).then(kept => {
    if (kept) store.set(store.get() ?? (JSON.parse(kept) as Value));
  });
  return {
    ...store,
    set: value => {
      store.set(value);
      void (value ? storage.setItem(key, JSON.stringify(value)) : storage.removeItem(key));
    },
  };
}

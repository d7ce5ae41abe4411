import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../contexts/AccountContext';

/** Changes that the server lacks. They are on the device at once, so they outlive a killed app. */
export function useKeptEdits<Fields extends object>(key: string) {
  const { unsynced } = useAccount().storage;
  const [edits, setEdits] = useState<Partial<Fields>>();
  // A picture or an AI draft arrives late, and must be added to the edits as they are by then.
  const latest = useRef(edits);

  useEffect(() => {
    void unsynced.getItem(key).then(kept => {
      if (kept) setEdits((latest.current ??= JSON.parse(kept) as Partial<Fields>));
    });
  }, [unsynced, key]);

  return {
    edits,
    add: (changes: Partial<Fields>) => {
      setEdits((latest.current = { ...latest.current, ...changes }));
      void unsynced.setItem(key, JSON.stringify(latest.current));
    },
    drop: () => {
      setEdits((latest.current = undefined));
      void unsynced.removeItem(key);
    },
  };
}

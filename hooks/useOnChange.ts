import { useEffect, useRef } from 'react';

/** Reacts when a known value gives way to another. Its first loading is no change. */
export function useOnChange<Value>(value: Value | undefined, react: () => void) {
  const last = useRef(value);
  useEffect(() => {
    if (last.current !== undefined && last.current !== value) react();
    last.current = value;
  });
}

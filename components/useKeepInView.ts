import { useEffect, useRef, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

// Enough of the option before stays in view to show that the row scrolls.
const LEAD_IN = 140;

/** Scrolls a row of options to the selected one. Each option reports its place through `measure`. */
export function useKeepInView(selected: unknown) {
  const rowRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets, setOffsets] = useState(new Map<unknown, number>());
  const offset = offsets.get(selected) ?? 0;

  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(0, offset - LEAD_IN) });
  }, [offset]);

  const measure =
    (option: unknown) =>
    ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setOffsets(known => new Map(known).set(option, layout.x));

  return { rowRef, measure };
}

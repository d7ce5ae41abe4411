import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it is laid out and is kept while its screen is hidden. */
export function useWidth() {
  const [width, setWidth] = useState(0);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return { width, onLayout };
}

import { useState } from 'react';
import type { OverlayProps } from './Overlay';

/** The props of a sheet or dialog that starts closed, and the way to open it. */
export function useOverlay(): [overlay: OverlayProps, show: () => void] {
  const [open, setOpen] = useState(false);
  return [{ open, onClose: () => setOpen(false) }, () => setOpen(true)];
}

import { useState } from 'react';

/** What an overlay is about. It outlasts the closing, and each opening has a new `key`. */
export function useSubject<Subject = void>() {
  const [opening, setOpening] = useState<{ subject: Subject; key: number }>();
  const [open, setOpen] = useState(false);
  return {
    opening,
    overlay: { open, onClose: () => setOpen(false) },
    show: (subject: Subject) => {
      setOpening({ subject, key: (opening?.key ?? 0) + 1 });
      setOpen(true);
    },
  };
}

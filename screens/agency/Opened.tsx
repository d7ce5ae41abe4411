import { Fragment, type ReactNode } from 'react';
import type { OverlayProps } from '../../components/overlays/Overlay';
import type { useSubject } from '../../hooks/agency/useSubject';

interface Props<Subject> {
  by: ReturnType<typeof useSubject<Subject>>;
  children: (overlay: OverlayProps, subject: Subject) => ReactNode;
}

/** Mounts an overlay afresh at each opening, so that its form starts from that subject. */
export function Opened<Subject>({ by: { opening, overlay }, children }: Props<Subject>) {
  return opening && <Fragment key={opening.key}>{children(overlay, opening.subject)}</Fragment>;
}

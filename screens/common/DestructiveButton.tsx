import { useState } from 'react';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { OnlineButton } from './OnlineButton';

interface Props {
  label: string;
  busy: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** A quiet red button that asks before it acts. */
export function DestructiveButton({ label, busy, ...question }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <OnlineButton
        label={label}
        variant="quietDanger"
        busy={busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog {...question} open={asking} onClose={() => setAsking(false)} destructive />
    </>
  );
}

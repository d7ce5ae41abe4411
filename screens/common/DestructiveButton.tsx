import type { CapsuleButtonProps } from '../../components/CapsuleButton';
import { ConfirmDialog, type Confirmation } from '../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../components/overlays/useOverlay';
import { OnlineButton } from './OnlineButton';

type Props = Confirmation & Pick<CapsuleButtonProps, 'label' | 'size' | 'busy'>;

/** A quiet red button that asks before it acts. */
export function DestructiveButton({ label, size, busy, ...question }: Props) {
  const [dialog, ask] = useOverlay();
  return (
    <>
      <OnlineButton label={label} variant="quietDanger" size={size} busy={busy} onPress={ask} />
      <ConfirmDialog {...question} {...dialog} destructive />
    </>
  );
}

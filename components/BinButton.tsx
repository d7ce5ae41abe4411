import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ComponentProps } from 'react';
import { IconButton } from './IconButton';
import { ConfirmDialog, type Confirmation } from './overlays/ConfirmDialog';
import { useOverlay } from './overlays/useOverlay';

type Props = Confirmation & Omit<ComponentProps<typeof IconButton>, 'icon' | 'onPress'>;

/** A bin that asks before it deletes. */
export function BinButton({ title, message, confirmLabel, onConfirm, ...button }: Props) {
  const [dialog, ask] = useOverlay();
  return (
    <>
      <IconButton {...button} icon={Trash2} onPress={ask} />
      <ConfirmDialog
        {...dialog}
        title={title}
        message={message}
        confirmLabel={confirmLabel}
        destructive
        onConfirm={onConfirm}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import type { OverlayProps } from './Overlay';

interface Props extends OverlayProps {
  message?: string;
  onConfirm: () => void;
}

export function DiscardDialog({ message, ...dialog }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialog}
      title={t('common.unsaved.title')}
      message={message ?? t('common.unsaved.message')}
      confirmLabel={t('common.unsaved.discard')}
      destructive
    />
  );
}

import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import type { OverlayProps } from '../../components/overlays/Overlay';

interface Props extends OverlayProps {
  name: string;
  message: string;
  onConfirm: () => void;
}

export function RemovalDialog({ name, ...dialog }: Props) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialog}
      destructive
      title={t('agency.removal.title', { name })}
      confirmLabel={t('agency.removal.action')}
    />
  );
}

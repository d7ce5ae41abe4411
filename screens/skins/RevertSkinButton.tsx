import { useTranslation } from 'react-i18next';
import type { Skin } from '@shopbell/shared/api/skins';
import { DestructiveButton } from '../common/DestructiveButton';

interface Props {
  /** Null for Shopbell's own look. */
  to: Skin | null;
  busy: boolean;
  onRevert: () => void;
}

export function RevertSkinButton({ to, busy, onRevert }: Props) {
  const { t } = useTranslation();
  return (
    <DestructiveButton
      label={
        to ? t('skins.revert.toAgency', { agency: to.agencyName }) : t('skins.revert.toStandard')
      }
      busy={busy}
      title={t('skins.revert.title')}
      message={t('skins.revert.message')}
      confirmLabel={t('skins.revert.confirm')}
      onConfirm={onRevert}
    />
  );
}

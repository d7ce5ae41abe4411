import { useTranslation } from 'react-i18next';
import { useShop } from '../../contexts/ShopsContext';
import { useUnlink } from '../../hooks/link/useLinkHealth';
import { DestructiveButton } from '../common/DestructiveButton';

export function UnlinkButton() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const unlink = useUnlink();
  return (
    <DestructiveButton
      label={t('link.unlink.action')}
      size="small"
      busy={unlink.busy}
      title={t('link.unlink.title')}
      message={t('link.unlink.message')}
      confirmLabel={t('link.unlink.confirm')}
      onConfirm={() => unlink.run({ shopId })}
    />
  );
}

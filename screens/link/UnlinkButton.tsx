import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useShop } from '../../contexts/ShopsContext';
import { useUnlink } from '../../hooks/link/useLinkHealth';
import { OnlineButton } from '../common/OnlineButton';

export function UnlinkButton() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const unlink = useUnlink();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <OnlineButton
        label={t('link.unlink.action')}
        variant="quietDanger"
        size="small"
        busy={unlink.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('link.unlink.title')}
        message={t('link.unlink.message')}
        confirmLabel={t('link.unlink.confirm')}
        destructive
        onConfirm={() => unlink.run({ shopId })}
      />
    </>
  );
}

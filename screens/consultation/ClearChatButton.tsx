import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useShop } from '../../contexts/ShopsContext';
import { useOnline } from '../../hooks/api/useOnline';
import { useClearChat } from '../../hooks/consultation/useConversation';

export function ClearChatButton() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const clear = useClearChat();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        raised
        icon={Trash2}
        label={t('consultation.clear.action')}
        disabled={!useOnline() || clear.busy}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('consultation.clear.title')}
        message={t('consultation.clear.message')}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={() => clear.run({ shopId })}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { BinButton } from '../../components/BinButton';
import { useShop } from '../../contexts/ShopsContext';
import { useOnline } from '../../hooks/api/useOnline';
import { useClearChat } from '../../hooks/consultation/useConversation';

export function ClearChatButton() {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const clear = useClearChat();
  return (
    <BinButton
      raised
      label={t('consultation.clear.action')}
      disabled={!useOnline() || clear.busy}
      title={t('consultation.clear.title')}
      message={t('consultation.clear.message')}
      confirmLabel={t('common.delete')}
      onConfirm={() => clear.run({ shopId })}
    />
  );
}

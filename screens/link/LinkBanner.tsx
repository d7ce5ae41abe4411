import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useShop } from '../../contexts/ShopsContext';
import { useLinkState } from '../../hooks/link/useLinkHealth';
import { ConnectButton } from './ConnectButton';
import { linkLooks } from './linkLooks';

export function LinkBanner() {
  const { t } = useTranslation();
  const { canManage } = useShop();
  const state = useLinkState();
  if (state === 'linked') return null;
  return (
    <Notice
      {...linkLooks[state]}
      title={t(`link.states.${state}.title`)}
      message={t(canManage ? `link.states.${state}.message` : 'link.askTheOwner')}
    >
      {canManage && <ConnectButton variant="secondary" size="small" />}
    </Notice>
  );
}

import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import type { CapsuleButtonProps } from '../../components/CapsuleButton';
import { useShop } from '../../contexts/ShopsContext';
import { useStartLink } from '../../hooks/setup/useGoogleLink';
import { OnlineButton } from '../common/OnlineButton';

export function ConnectButton(look: Pick<CapsuleButtonProps, 'variant' | 'size'>) {
  const { t } = useTranslation();
  const { id: shopId, linkState } = useShop();
  const start = useStartLink();
  return (
    <OnlineButton
      {...look}
      icon={ExternalLink}
      label={t(linkState === 'unlinked' ? 'link.connect' : 'link.reconnect')}
      busy={start.busy}
      onPress={() => start.run({ shopId })}
    />
  );
}

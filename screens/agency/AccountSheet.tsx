import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import type { OverlayProps } from '../../components/overlays/Overlay';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../contexts/AccountContext';
import { LogOutButton } from '../common/LogOutButton';

export function AccountSheet({ agencyName, open, onClose }: OverlayProps & { agencyName: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();

  function openSettings() {
    onClose();
    navigation.navigate('Settings');
  }

  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('agency.account')}
      footer={<LogOutButton variant="secondary" />}
    >
      <RowGroup>
        <ListRow leading={<Monogram name={agencyName} />} label={agencyName} detail={user.email} />
        <ListRow icon={Settings} label={t('more.rows.Settings')} onPress={openSettings} />
      </RowGroup>
    </Sheet>
  );
}

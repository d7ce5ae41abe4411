import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Notice } from '../../components/Notice';
import { Placard } from '../../components/Placard';
import { useInbox, useTrayBlocked } from '../../hooks/notifications/useInbox';
import { tray } from '../../services/native/tray';
import { waitingTap } from '../../services/push/taps';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { NotificationRow } from './NotificationRow';

export function NotificationsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        query={useInbox()}
        header={<BlockedNotice />}
        row={item => <NotificationRow notification={item} onPress={() => waitingTap.set(item)} />}
        empty={
          <Placard
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function BlockedNotice() {
  const { t } = useTranslation();
  if (!useTrayBlocked()) return null;
  return (
    <Notice mood="caution" icon={BellOff} message={t('notifications.blocked.message')}>
      <CapsuleButton
        label={t('notifications.blocked.openSettings')}
        variant="secondary"
        size="small"
        onPress={() => void tray.openSettings()}
      />
    </Notice>
  );
}

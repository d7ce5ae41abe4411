import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoggedInDevice } from '@shopbell/shared/api/account-settings';
import { Badge } from '../../../components/Badge';
import { Scroll } from '../../../components/layout/Scroll';
import { ListRow } from '../../../components/ListRow';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useOverlay } from '../../../components/overlays/useOverlay';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useDevices } from '../../../hooks/account/useDevices';
import { useFormats } from '../../../hooks/useFormats';
import { Loaded } from '../../common/Loaded';
import { OnlineButton } from '../../common/OnlineButton';

const currentFirst = (a: LoggedInDevice, b: LoggedInDevice) =>
  Number(b.current) - Number(a.current);

export function DeviceSettings() {
  const { t } = useTranslation();
  const { query, logOutOthers } = useDevices();
  const [dialog, ask] = useOverlay();
  return (
    <Scroll onRefresh={() => query.refetch()}>
      <Loaded query={query}>
        {({ items }) => (
          <>
            <Text tone="muted">{t('account.devices.intro')}</Text>
            <RowGroup>
              {[...items].sort(currentFirst).map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
            {items.length > 1 && (
              <OnlineButton
                variant="secondary"
                icon={LogOut}
                label={t('account.devices.logOutOthers')}
                busy={logOutOthers.busy}
                onPress={ask}
              />
            )}
          </>
        )}
      </Loaded>
      <ConfirmDialog
        {...dialog}
        title={t('account.devices.title')}
        message={t('account.devices.message')}
        confirmLabel={t('account.devices.logOutOthers')}
        onConfirm={() => logOutOthers.run({})}
      />
    </Scroll>
  );
}

function DeviceRow({ device: { name, current, lastActiveAt } }: { device: LoggedInDevice }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <ListRow
      icon={Smartphone}
      label={name || t('account.devices.unnamed')}
      detail={
        current ? undefined : t('account.devices.lastActive', { when: formats.ago(lastActiveAt) })
      }
      trailing={
        current && (
          <View>
            <Badge mood="positive" label={t('account.devices.current')} />
          </View>
        )
      }
    />
  );
}

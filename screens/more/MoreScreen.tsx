import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../contexts/AccountContext';
import { useShop } from '../../contexts/ShopsContext';
import type { ScreenProps } from '../../navigation/types';
import { LogOutButton } from '../auth/LogOutButton';
import { Screen } from '../common/Screen';
import { ShopSheet } from '../shops/ShopSheet';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const shop = useShop();
  const [switching, setSwitching] = useState(false);
  return (
    <Screen title={t('common.tabs.More')}>
      <Scroll>
        <RowGroup>
          <ListRow
            leading={<Monogram name={shop.name} />}
            label={shop.name}
            detail={user.email}
            onPress={() => setSwitching(true)}
          />
        </RowGroup>
        <RowGroup>
          {shop.canManage && (
            <ListRow
              icon={Tag}
              label={t('more.keywords')}
              onPress={() => navigation.navigate('Keywords')}
            />
          )}
          {shop.canManage && (
            <ListRow
              icon={Store}
              label={t('shops.details')}
              onPress={() => navigation.navigate('ShopDetails')}
            />
          )}
          <ListRow
            icon={Settings}
            label={t('more.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        <LogOutButton variant="secondary" />
      </Scroll>
      <ShopSheet open={switching} onClose={() => setSwitching(false)} />
    </Screen>
  );
}

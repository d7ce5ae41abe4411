import { useTranslation } from 'react-i18next';
import { Scroll } from '../../components/layout/Scroll';
import { ListRow } from '../../components/ListRow';
import { Monogram } from '../../components/Monogram';
import { useOverlay } from '../../components/overlays/useOverlay';
import { RowGroup } from '../../components/RowGroup';
import { useAccount } from '../../contexts/AccountContext';
import { useShop } from '../../contexts/ShopsContext';
import type { RoutedProps } from '../../navigation/types';
import { LogOutButton } from '../common/LogOutButton';
import { Screen } from '../common/Screen';
import { ShopSheet } from '../shops/ShopSheet';
import { destinationsFor } from './destinations';

export function MoreScreen({ navigation }: RoutedProps<'More'>) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const shop = useShop();
  const [sheet, openSheet] = useOverlay();
  return (
    <Screen title={t('common.tabs.More')}>
      <Scroll>
        <RowGroup>
          <ListRow
            leading={<Monogram name={shop.name} />}
            label={shop.name}
            detail={user.email}
            onPress={openSheet}
          />
        </RowGroup>
        {destinationsFor(shop).map((group, place) => (
          <RowGroup key={place}>
            {group.map(({ screen, icon }) => (
              <ListRow
                key={screen}
                icon={icon}
                label={t(`more.rows.${screen}`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </RowGroup>
        ))}
        <LogOutButton variant="secondary" />
      </Scroll>
      <ShopSheet {...sheet} />
    </Screen>
  );
}

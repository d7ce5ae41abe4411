import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { changesApi } from '@shopbell/shared/api/listing';
import { Placard } from '../../components/Placard';
import { useShop } from '../../contexts/ShopsContext';
import { usePages } from '../../hooks/api/usePages';
import { useAskGoogle } from '../../hooks/listing/useListing';
import { PagedList } from '../common/PagedList';
import { Screen } from '../common/Screen';
import { ChangeRow } from './changes/ChangeRow';

export function ChangeAlertsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.rows.ChangeAlerts')}>
      <PagedList
        query={usePages(changesApi.list, { shopId: useShop().id })}
        onRefresh={useAskGoogle()}
        row={change => <ChangeRow change={change} />}
        empty={
          <Placard
            icon={ShieldCheck}
            mood="positive"
            title={t('listing.changes.empty')}
            message={t('listing.changes.intro')}
          />
        }
      />
    </Screen>
  );
}

import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { invitesApi } from '@shopbell/shared/api/invites';
import { shopsApi } from '@shopbell/shared/api/shops';
import { Page } from '../../components/layout/Page';
import { Scroll } from '../../components/layout/Scroll';
import { Placard } from '../../components/Placard';
import { Text } from '../../components/Text';
import { useRefresh } from '../../hooks/api/useRefresh';
import { usePendingInvites } from '../../hooks/invites/usePendingInvites';
import { LogOutButton } from '../common/LogOutButton';
import { OnlineButton } from '../common/OnlineButton';
import { Unloaded, type Reading } from '../common/Unloaded';
import { PendingInvites } from '../invites/PendingInvites';
import { DeleteAccountLink } from '../settings/account/DeleteAccountLink';

/** For someone with no shop to open: their list has not loaded, or they are staff without a grant. */
export function NoShopPage({ unloaded }: { unloaded?: Reading }) {
  return (
    <Page footer={!unloaded?.isFetching && <LogOutButton variant="quiet" />}>
      <Scroll>
        {unloaded ? (
          <Unloaded query={unloaded} />
        ) : (
          <>
            <WayIn />
            <DeleteAccountLink />
          </>
        )}
      </Scroll>
    </Page>
  );
}

function WayIn() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  if (usePendingInvites().length > 0) {
    return (
      <>
        <Text role="heading" variant="title" className="mt-3">
          {t('invites.waiting')}
        </Text>
        <PendingInvites />
      </>
    );
  }
  return (
    <Placard icon={KeyRound} title={t('shops.none.title')} message={t('shops.none.message')}>
      <OnlineButton
        variant="secondary"
        label={t('shops.none.checkAgain')}
        onPress={() => void refresh(shopsApi.list, invitesApi.pending)}
      />
    </Placard>
  );
}

import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Placard } from '../../components/Placard';
import { Spinner } from '../../components/Spinner';
import { useOnline } from '../../hooks/api/useOnline';

export type Reading<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isFetching'
> & {
  refetch: () => Promise<unknown>;
};

/** Why a query has nothing to show: it is loading, offline, not permitted, or failed. */
export function Unloaded({ query: { error, isFetching, refetch } }: { query: Reading }) {
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <Placard
        icon={WifiOff}
        mood="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.nothingSaved')}
      />
    );
  }
  if (!error || isFetching) {
    return (
      <View className="grow justify-center py-10">
        <Spinner size="large" />
      </View>
    );
  }
  if (error.status === 403)
    return (
      <Placard
        icon={Lock}
        mood="neutral"
        title={t('common.notPermitted')}
        message={t('common.askTheOwner')}
      />
    );
  return (
    <Placard
      icon={CircleAlert}
      mood="danger"
      title={t('common.couldNotLoad')}
      message={error.reason}
    >
      <CapsuleButton label={t('common.retry')} variant="secondary" onPress={() => void refetch()} />
    </Placard>
  );
}

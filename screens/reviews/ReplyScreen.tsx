import { useTranslation } from 'react-i18next';
import type { RoutedProps } from '../../navigation/types';
import { Screen } from '../common/Screen';
import { OpenReview } from './reply/OpenReview';
import { ReplyQueue } from './reply/ReplyQueue';

export function ReplyScreen({ route }: RoutedProps<'Reply'>) {
  const { t } = useTranslation();
  const { reviewId, scope } = route.params;
  if (scope || !reviewId)
    return <ReplyQueue key={reviewId ?? scope} scope={scope ?? 'waiting'} firstId={reviewId} />;
  return (
    <Screen title={t('reply.title')}>
      <OpenReview key={reviewId} reviewId={reviewId} />
    </Screen>
  );
}

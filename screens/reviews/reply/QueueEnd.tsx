import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import type { QueueScope } from '@shopbell/shared/api/reviews';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Placard } from '../../../components/Placard';
import { useReviewSummary } from '../../../hooks/reviews/useReviewSummary';
import type { RoutedProps } from '../../../navigation/types';

const looks = {
  skipped: { icon: Clock, mood: 'brand' },
  waiting: { icon: CheckCheck, mood: 'positive' },
  olderBacklog: { icon: CheckCheck, mood: 'positive' },
} as const;

export function QueueEnd({ scope, skipped }: { scope: QueueScope; skipped: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation<RoutedProps<'Reply'>['navigation']>();
  const older = useReviewSummary()?.olderBacklog ?? 0;
  const ending = skipped > 0 ? 'skipped' : scope;
  const startOver = () => navigation.replace('Reply', { scope });
  const openOlder = () => navigation.replace('Reply', { scope: 'olderBacklog' });

  return (
    <Placard
      {...looks[ending]}
      title={t(`reply.queue.end.${ending}.title`)}
      message={t(`reply.queue.end.${ending}.message`)}
    >
      <CapsuleButton
        label={t('common.done')}
        onPress={() => navigation.goBack()}
        className="min-w-48"
      />
      {skipped > 0 && (
        <CapsuleButton
          variant="secondary"
          label={t('reply.queue.revisit', { count: skipped })}
          onPress={startOver}
        />
      )}
      {scope === 'waiting' && older > 0 && (
        <CapsuleButton
          variant="secondary"
          label={t('reply.queue.older', { count: older })}
          onPress={openOlder}
        />
      )}
    </Placard>
  );
}

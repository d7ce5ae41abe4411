import { useTranslation } from 'react-i18next';
import type { QueueScope } from '@shopbell/shared/api/reviews';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Scroll } from '../../../components/layout/Scroll';
import { Text } from '../../../components/Text';
import { useReplyQueue } from '../../../hooks/replies/useReplyQueue';
import { useFormats } from '../../../hooks/useFormats';
import { Loaded } from '../../common/Loaded';
import { Screen } from '../../common/Screen';
import { OpenReview } from './OpenReview';
import { QueueEnd } from './QueueEnd';

/** One unanswered review after another: Send and Skip both move on. */
export function ReplyQueue({ scope, firstId }: { scope: QueueScope; firstId?: string }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { reading, reviewId, place, length, skipped, leave } = useReplyQueue(scope, firstId);

  if (!reviewId) {
    return (
      <Screen title={t('reply.title')}>
        <Scroll>
          <Loaded query={reading}>{() => <QueueEnd scope={scope} skipped={skipped} />}</Loaded>
        </Scroll>
      </Screen>
    );
  }

  const skip = () => leave(reviewId, 'skipped');
  const moveOn = () => leave(reviewId, 'answered');
  const progress = (
    <>
      <Text variant="caption" tone="muted">
        {t('reply.queue.place', { place: number(place), length: number(length) })}
      </Text>
      <CapsuleButton
        variant="quiet"
        size="small"
        label={t('reply.queue.skip')}
        onPress={skip}
        className="-ml-2 -mr-4"
      />
    </>
  );
  return (
    <Screen title={t('reply.title')} actions={length > 1 && progress}>
      <OpenReview key={reviewId} reviewId={reviewId} onAnswered={moveOn} />
    </Screen>
  );
}

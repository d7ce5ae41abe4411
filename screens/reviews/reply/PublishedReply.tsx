import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CapsuleButton } from '../../../components/CapsuleButton';
import { Page } from '../../../components/layout/Page';
import { Scroll } from '../../../components/layout/Scroll';
import { Notice } from '../../../components/Notice';
import type { ReplyWork } from '../../../hooks/replies/replyWork';
import { useDraftText } from '../../../hooks/replies/useDraft';
import { OnlineButton } from '../../common/OnlineButton';
import { DeleteReplyButton } from './DeleteReplyButton';
import { DraftCard } from './DraftCard';
import { ReplyCard } from './ReplyCard';
import { ReviewCard } from './ReviewCard';

export function PublishedReply({
  review,
  draft,
  writes,
  onNext,
}: ReplyWork & { onNext?: () => void }) {
  const { t } = useTranslation();
  const reply = review.replyText ?? '';
  const draftText = useDraftText(draft);
  const differs = draftText.trim() !== reply.trim();
  const locked = writes.busy || review.sending;

  function edit() {
    if (differs) draft.replace(reply);
    writes.startEditing();
  }

  const actions = (
    <>
      {writes.failure && <Notice mood="danger" message={writes.failure.reason} />}
      {review.sending && !writes.busy && !writes.failure && (
        <Notice mood="caution" message={t('reply.send.obstacles.unconfirmed')} />
      )}
      <View className="flex-row gap-2">
        <DeleteReplyButton
          reply={reply}
          busy={writes.busy}
          disabled={locked}
          onDelete={writes.remove}
        />
        <OnlineButton
          variant="secondary"
          icon={Pencil}
          label={t('reply.published.edit')}
          disabled={locked}
          onPress={edit}
          className="flex-1"
        />
      </View>
      {onNext && <CapsuleButton label={t('reply.queue.next')} onPress={onNext} />}
    </>
  );
  return (
    <Page footer={actions}>
      <Scroll>
        <ReviewCard review={review} />
        <ReplyCard review={review} />
        {differs && !draft.blank && (
          <DraftCard
            title={t('reply.published.unsent')}
            text={draftText}
            actionLabel={t('reply.published.resume')}
            onAction={writes.startEditing}
          />
        )}
      </Scroll>
    </Page>
  );
}

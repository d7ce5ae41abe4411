import { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { TextLanguage } from '@shopbell/shared/languages';
import { Page } from '../../../components/layout/Page';
import type { ReplyWork } from '../../../hooks/replies/replyWork';
import { useDraftTranslation } from '../../../hooks/replies/useDraftTranslation';
import { useSendGuard } from '../../../hooks/replies/useSendGuard';
import { ChangedReview } from './ChangedReview';
import { DraftChoice } from './DraftChoice';
import { DraftEditor } from './DraftEditor';
import { DraftHints } from './DraftHints';
import { DraftToolbar } from './DraftToolbar';
import { EditingBanner } from './EditingBanner';
import { Rejection } from './Rejection';
import { ReviewCard } from './ReviewCard';
import { RewriteChips } from './RewriteChips';
import { SendBar } from './SendBar';
import { TranslateButton } from './TranslateButton';
import { TranslationCheck } from './TranslationCheck';

/** The review above, the reply being written below, and Send pinned under both. */
export function Composer(work: ReplyWork) {
  const { review, read, draft, writes } = work;
  const guard = useSendGuard(work);
  const translation = useDraftTranslation(review, draft.text);
  const locked = guard.busy || review.sending || review.deleted;
  const page = useRef<ComponentRef<typeof ScrollView>>(null);
  const followsTranslation = useRef(false);

  function showTranslation() {
    if (followsTranslation.current && !translation.outdated) page.current?.scrollToEnd();
  }

  function translate(to: TextLanguage) {
    followsTranslation.current = true;
    translation.translateInto(to);
    showTranslation();
  }

  return (
    <Page
      footer={
        <SendBar {...work} guard={guard}>
          <TranslateButton draft={draft} into={translation.to} onTranslate={translate} />
        </SendBar>
      }
    >
      <ScrollView
        ref={page}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-3 px-gutter pb-3 pt-1"
      >
        <ReviewCard review={review} />
        {read.outdated && <ChangedReview read={read} />}
        {writes.editing && <EditingBanner onCancel={writes.stopEditing} />}
        {review.replyModeration === 'rejected' && (
          <Rejection review={review} draft={draft} locked={locked} />
        )}
        {draft.rival ? (
          <DraftChoice draft={draft} theirs={draft.rival.text} />
        ) : (
          <>
            <DraftToolbar draft={draft} locked={locked} />
            <DraftEditor draft={draft} locked={locked} />
            <DraftHints draft={draft} locked={locked} />
            <RewriteChips draft={draft} locked={locked} />
            {translation.wanted && !draft.blank && !draft.writing && (
              <View onLayout={showTranslation}>
                <TranslationCheck translation={translation} />
              </View>
            )}
          </>
        )}
      </ScrollView>
    </Page>
  );
}

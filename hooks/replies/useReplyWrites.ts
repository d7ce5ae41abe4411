import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { repliesApi, replyErrors, type ReviewDetail } from '@shopbell/shared/api/replies';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { cacheReview, refreshOverviews } from '../../services/reviewCache';
import { toast } from '../../services/toast';
import { useRefresh } from '../api/useRefresh';

interface Options {
  review: ReviewDetail;
  /** The version of the review that the person has read. */
  reviewVersion: number;
  onAnswered?: () => void;
}

/** A failure is news only until the reply at Google turns out otherwise. */
const outcomeOf = ({ replyText, sending }: ReviewDetail) => JSON.stringify([replyText, sending]);

/** Sending, editing and deleting a review's reply at Google. */
export function useReplyWrites({ review, reviewVersion, onAnswered }: Options) {
  const { t } = useTranslation();
  const cache = useQueryClient();
  const refresh = useRefresh();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ error: CallFailure; outcome: string }>();
  const [replyInEdit, setReplyInEdit] = useState<string | null>(null);
  const reviewId = review.id;
  const editing = review.replyState === 'sent' && replyInEdit !== null;

  function fail(error: CallFailure) {
    const standing = error.details as ReviewDetail | undefined;
    if (standing) cacheReview(cache, standing);
    else void refresh(repliesApi.detail);
    if (error.is(replyErrors.reply_changed)) setReplyInEdit(null);
    setFailure({ error, outcome: outcomeOf(standing ?? review) });
  }

  async function follow(write: Promise<ReviewDetail>, onDone: (written: ReviewDetail) => void) {
    setBusy(true);
    setFailure(undefined);
    await write.then(written => {
      cacheReview(cache, written);
      setReplyInEdit(null);
      onDone(written);
    }, fail);
    setBusy(false);
    refreshOverviews(cache);
  }

  function publish(text: string) {
    const reply = { reviewId, reviewVersion, text };
    const write = editing
      ? callApi(repliesApi.edit, { ...reply, shownReply: replyInEdit })
      : callApi(repliesApi.send, reply);
    return follow(write, ({ replyState }) => {
      // Google can reject a reply on the spot, which the person has to stay and see.
      if (replyState !== 'sent') return;
      toast.done(t(editing ? 'reply.done.updated' : 'reply.done.sent'));
      if (!editing) onAnswered?.();
    });
  }

  function remove(shownReply: string) {
    const write = callApi(repliesApi.remove, { reviewId, shownReply });
    void follow(write, () => toast.done(t('reply.done.deleted')));
  }

  function switchEditing(reply: string | null) {
    setFailure(undefined);
    setReplyInEdit(reply);
  }

  return {
    busy,
    editing,
    failure: failure?.outcome === outcomeOf(review) ? failure.error : undefined,
    publish,
    remove,
    startEditing: () => switchEditing(review.replyText),
    stopEditing: () => switchEditing(null),
  };
}

export type ReplyWrites = ReturnType<typeof useReplyWrites>;

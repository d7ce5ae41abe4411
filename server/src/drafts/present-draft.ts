import type { ReplyDraft } from '@shopbell/shared/api/drafts';
import type { ReplyDraftEntity } from './entities/reply-draft.entity';

export function presentDraft(draft: ReplyDraftEntity): ReplyDraft {
  const { reviewVersion, updatedAt, ...fields } = draft;
  return { ...fields, updatedAt: updatedAt.toISOString() };
}

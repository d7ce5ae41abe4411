import type { VerdictData } from '../../../../server/src/drafts/prompts/verdict-prompt';
import type { FakeTask } from '../fake-task';
import { readReview } from '../read-review';

export const task: FakeTask<VerdictData> = {
  name: 'review_verdict',
  answer({ data }, ai) {
    const { praised, criticised, complaint } = readReview(data.review, ai.known);
    const reason = complaint?.[data.ownerLanguage] ?? '';
    const negativeWords = complaint ? data.review.text : '';
    return {
      negativeWords,
      praised,
      criticised,
      reason,
      verdict: complaint ? 'complaint' : 'clear',
    };
  },
};

import type { AioRun, MentionCount } from '@shopbell/shared/api/diagnosis';
import { sumBy } from '@shopbell/shared/numbers/arithmetic';
import type { AioRunEntity } from '../entities/aio-run.entity';

function rateOf(counts: MentionCount[]): number | null {
  const total = (field: 'answers' | 'mentions') => sumBy(counts, each => each[field]);
  return total('answers') === 0 ? null : total('mentions') / total('answers');
}

export const presentRun = (keywordId: string, run: AioRunEntity): AioRun => ({
  id: run.id,
  keywordId,
  runAt: run.createdAt.toISOString(),
  countsQuota: run.countsQuota,
  mentionRate: rateOf(run.counts),
  results: run.counts.map(count => ({ ...count, mentionRate: rateOf([count]) })),
});

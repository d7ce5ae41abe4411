import type { AioRun, MentionCount } from '@shopbell/shared/api/diagnosis';
import type { AioRunEntity } from '../entities/aio-run.entity';

function rateOf(counts: MentionCount[]): number | null {
  const total = (field: 'answers' | 'mentions') =>
    counts.reduce((sum, each) => sum + each[field], 0);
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

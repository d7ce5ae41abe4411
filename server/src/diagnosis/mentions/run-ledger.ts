import { AIO_MONTHLY_QUOTA, type AioQuota } from '@shopbell/shared/api/diagnosis';
import { WEEK } from '@shopbell/shared/durations';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { sumBy } from '@shopbell/shared/numbers/arithmetic';
import { endOfMonth, startOfMonth } from '@shopbell/shared/numbers/calendar';
import { boundsOf, dayIn } from '../../common/shop-time';
import type { AioRunEntity } from '../entities/aio-run.entity';

interface Worded {
  text: string;
}

/** What a shop's runs say about its quota and its keywords, at one moment. */
export class RunLedger {
  readonly left: number;
  readonly renewsAt: Date;

  /** `runs` are all of the shop's, newest first. */
  constructor(
    private readonly runs: AioRunEntity[],
    private readonly now: Date,
    timeZone: string,
  ) {
    const today = dayIn(timeZone, now);
    const [start, end] = boundsOf(timeZone, { from: startOfMonth(today), to: endOfMonth(today) });
    const spent = runs.filter(
      run => run.countsQuota && run.createdAt >= start && run.createdAt < end,
    );
    // A change of time zone can move a run into a month that was already full.
    this.left = Math.max(0, AIO_MONTHLY_QUOTA - spent.length);
    this.renewsAt = end;
  }

  runsOf({ text }: Worded): AioRunEntity[] {
    const key = foldKeyword(text);
    return this.runs.filter(({ keywordKey }) => keywordKey === key);
  }

  /** A week after its last run. Null while it still has its free run. */
  staleAt(keyword: Worded): Date | null {
    const last = this.runsOf(keyword).find(({ state }) => state !== 'failed');
    return last ? new Date(last.createdAt.getTime() + WEEK) : null;
  }

  quotaFor(keywords: Worded[]): AioQuota {
    const needed = sumBy(keywords, keyword => this.weeklyRunsAhead(keyword));
    const { left, renewsAt } = this;
    return { left, renewsAt: renewsAt.toISOString(), coversWeeklyRuns: needed <= left };
  }

  /** Those that this month's quota would have to pay for. */
  private weeklyRunsAhead(keyword: Worded): number {
    const now = this.now.getTime();
    const first = Math.max(now, this.staleAt(keyword)?.getTime() ?? now + WEEK);
    return Math.max(0, Math.ceil((this.renewsAt.getTime() - first) / WEEK));
  }
}

import { Injectable } from '@nestjs/common';
import type { QueueScope, ReviewQueue, ReviewSummary } from '@shopbell/shared/api/reviews';
import { Clock } from '../common/clock';
import { Database, prepared } from '../common/database/database';
import { onlyRow } from '../common/database/only-row';
import { filterConditions } from './review-sql';
import { backlogCutoff, scopeConditions, waitingCountsSql } from './waiting-reviews';

const QUEUE_LENGTH = 100;

const summaryQuery = prepared(`
  SELECT unanswered.*,
    json_build_object('unanswered', waiting + "olderBacklog", 'all', stored.count, 'flagged', flagged.count) AS counts
  FROM (${waitingCountsSql}) unanswered,
    (SELECT count(*) FROM reviews r WHERE ${filterConditions.all}) stored,
    (SELECT count(*) FROM reviews r WHERE ${filterConditions.flagged}) flagged`);

@Injectable()
export class ReviewSummaryService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async summary(shopId: string): Promise<ReviewSummary> {
    const values = [shopId, backlogCutoff(this.clock)];
    return onlyRow(await this.database.rows<ReviewSummary>(summaryQuery, values));
  }

  async queue(shopId: string, scope: QueueScope): Promise<ReviewQueue> {
    const rows = await this.database.rows<{ id: string; total: number }>(
      `SELECT r.id, count(*) OVER () AS total FROM reviews r
       WHERE ${filterConditions.unanswered} AND ${scopeConditions[scope]}
       ORDER BY r."createdAt" DESC, r.id DESC LIMIT ${QUEUE_LENGTH}`,
      [shopId, backlogCutoff(this.clock)],
    );
    return { ids: rows.map(row => row.id), total: rows[0]?.total ?? 0 };
  }
}

import { Injectable } from '@nestjs/common';
import type { KeywordReport, Obstacle, RankCheck } from '@shopbell/shared/api/diagnosis';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { WEEK } from '@shopbell/shared/durations';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { pageNewestFirst } from '../../common/database/paging';
import { GooglePlaces } from '../../integrations/google/google-places';
import type { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { KeywordsService } from '../../keywords/keywords.service';
import { DiagnosisSchedule } from '../diagnosis-schedule';
import { RankCheckEntity } from '../entities/rank-check.entity';
import { placeIdOf } from '../place-id';

const lastTwoChecksQuery = `
  SELECT c.* FROM keywords k, LATERAL (
    SELECT * FROM rank_checks WHERE "keywordId" = k.id ORDER BY "createdAt" DESC LIMIT 2) c
  WHERE k."shopId" = $1 ORDER BY c."createdAt" DESC`;

const presentCheck = ({ id, rank, createdAt }: RankCheckEntity): RankCheck => ({
  id,
  rank,
  checkedAt: createdAt.toISOString(),
});

@Injectable()
export class RanksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly places: GooglePlaces,
    private readonly keywords: KeywordsService,
    private readonly schedule: DiagnosisSchedule,
  ) {}

  /** Read under the lock, or a check that ends meanwhile would look as if it had failed. */
  report(shopId: string): Promise<KeywordReport<RankCheck>> {
    return this.keywords.whileLocked(shopId, async keywords => {
      const obstacle = await this.obstacle(shopId);
      const due = await this.schedule.dueIds('rank', shopId);
      const checks = await this.database.rows<RankCheckEntity>(lastTwoChecksQuery, [shopId]);
      const standings = keywords.map(keyword => {
        const own = checks.filter(({ keywordId }) => keywordId === keyword.id);
        const [latest = null, previous = null] = own.map(presentCheck);
        const attempt = obstacle ? null : this.attemptOf(keyword, due);
        return { keywordId: keyword.id, text: keyword.text, latest, previous, attempt };
      });
      return { obstacle, keywords: standings };
    });
  }

  async history(keywordId: string, query: PageQuery): Promise<Page<RankCheck>> {
    const checks = this.database.repository(RankCheckEntity).createQueryBuilder('ranked');
    const page = await pageNewestFirst(checks.where({ keywordId }), query);
    return { ...page, items: page.items.map(presentCheck) };
  }

  private async obstacle(shopId: string): Promise<Obstacle | null> {
    if (!this.places.isConfigured) return 'not_configured';
    return (await placeIdOf(this.database, shopId)) ? null : 'not_located';
  }

  /** A keyword that is stale and yet not due is waiting to be tried again. */
  private attemptOf({ id, rankCheckedAt }: KeywordEntity, due: Set<string>) {
    if (due.has(id)) return 'running' as const;
    return rankCheckedAt && rankCheckedAt > this.clock.before(WEEK) ? null : ('failed' as const);
  }
}

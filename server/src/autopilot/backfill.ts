import { Injectable } from '@nestjs/common';
import { BACKFILL_PER_DAY } from '@shopbell/shared/api/autopilot';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { PreparationService } from '../drafts/preparation.service';
import { ReviewEntity } from '../reviews/entities/review.entity';
import type { ShopEntity } from '../shops/entities/shop.entity';
import type { AboutShop } from '../shops/shops.events';
import { backfillTurns } from './backfill-turns';
import { CaseBook } from './case-book';
import { DayTally } from './day-tally';
import type { AutopilotEntity } from './entities/autopilot.entity';

/** A held review costs no turn, so a model that only repeats itself would read the whole backlog. */
const CASES_PER_DAY = 4 * BACKFILL_PER_DAY;

/** SQL for a `review` that autopilot may answer, and did not take up on its arrival. */
const isCandidate = ({ minStars, since, now }: Record<'minStars' | 'since' | 'now', string>) => `
  NOT review.answered AND NOT review."everAnswered" AND NOT review."isComplaint"
  AND review."deletedAt" IS NULL AND review."blankedDigest" IS NULL AND review."flagReason" IS NULL
  AND review.stars >= ${minStars} AND review."createdAt" < ${now}
  AND (review."isBacklog" OR review."createdAt" < ${since} OR review."arrivedAt" <= ${since})
  AND NOT EXISTS (SELECT FROM autopilot_cases WHERE "reviewId" = review.id)`;

const SHOPS_WITH_CANDIDATES = `
  SELECT a."shopId", a."backfillSince", s."timeZone" FROM autopilots a JOIN shops s ON s.id = a."shopId"
  WHERE a."backfillSince" IS NOT NULL AND s."linkState" = 'linked' AND EXISTS (
    SELECT FROM reviews review WHERE review."shopId" = a."shopId"
      AND ${isCandidate({ minStars: 'a."minStars"', since: 'a."agreedAt"', now: '$1' })})`;

type BackfillingShop = AboutShop & { backfillSince: Date; timeZone: string };

/** Feeds autopilot the reviews that were written before it was turned on. */
@Injectable()
export class Backfill {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly preparation: PreparationService,
    private readonly cases: CaseBook,
    private readonly tally: DayTally,
  ) {}

  /** The shops that have older reviews left, and whose day of turns has begun. */
  async dueShops(): Promise<AboutShop[]> {
    const now = this.clock.now();
    const shops = await this.database.rows<BackfillingShop>(SHOPS_WITH_CANDIDATES, [now]);
    return shops
      .filter(({ backfillSince, timeZone }) => backfillTurns(backfillSince, now, timeZone) > 0)
      .map(({ shopId }) => ({ shopId }));
  }

  /** How many replies it may send at this moment. */
  async turnsLeft(shop: ShopEntity, { backfillSince }: AutopilotEntity): Promise<number> {
    const turns = backfillSince && backfillTurns(backfillSince, this.clock.now(), shop.timeZone);
    return turns ? Math.max(0, turns - (await this.tally.backfillReplies(shop))) : 0;
  }

  async remaining(settings: AutopilotEntity): Promise<number> {
    return (await this.candidates(settings).getCount()) + (await this.underWay(settings.shopId));
  }

  /** Prepares the newest candidate and opens its case. False if there is none, or no turn for it. */
  async takeNext(shop: ShopEntity, settings: AutopilotEntity, turnsLeft: number): Promise<boolean> {
    if (turnsLeft === 0 || turnsLeft <= (await this.underWay(shop.id))) return false;
    if ((await this.tally.backfillCases(shop)) >= CASES_PER_DAY) return false;
    const review = await this.candidates(settings)
      .orderBy('review.createdAt', 'DESC')
      .limit(1)
      .getOne();
    if (!review) return false;
    await this.preparation.prepare(review.id);
    await this.cases.open(review, true);
    return true;
  }

  /** Cases that wait for the model or for Google. Each keeps its turn. */
  private underWay(shopId: string): Promise<number> {
    return this.cases
      .unanswered(shopId)
      .andWhere("taken.isBackfill AND (taken.dueAt IS NOT NULL OR taken.hold = 'ai_unavailable')")
      .getCount();
  }

  private candidates({ shopId, enabled, agreedAt, minStars }: AutopilotEntity) {
    const now = this.clock.now();
    return this.database
      .repository(ReviewEntity)
      .createQueryBuilder('review')
      .where({ shopId })
      .andWhere(isCandidate({ minStars: ':minStars', since: ':since', now: ':now' }))
      .setParameters({ minStars, since: enabled ? agreedAt : now, now });
  }
}

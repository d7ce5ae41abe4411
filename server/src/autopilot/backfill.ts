import { Injectable } from '@nestjs/common';
import { BACKFILL_PER_DAY } from '@shopbell/shared/api/autopilot';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { PreparationService } from '../drafts/preparation.service';
import { ReviewEntity } from '../reviews/entities/review.entity';
import type { ShopEntity } from '../shops/entities/shop.entity';
import { backfillTurns } from './backfill-turns';
import { CaseBook } from './case-book';
import { DayTally } from './day-tally';
import { AutopilotCaseEntity } from './entities/autopilot-case.entity';
import type { AutopilotEntity } from './entities/autopilot.entity';

/** A held review costs no turn, so a model that only repeats itself would read the whole backlog. */
const CASES_PER_DAY = 4 * BACKFILL_PER_DAY;

/** Every review that autopilot did not take up on its arrival. */
const NOT_NEW = '(review.isBacklog OR review.createdAt < :since OR review.arrivedAt <= :since)';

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
      .leftJoin(AutopilotCaseEntity, 'taken', 'taken.reviewId = review.id')
      .where({ shopId, answered: false, everAnswered: false, isComplaint: false })
      .andWhere('review.deletedAt IS NULL AND review.blankedDigest IS NULL')
      .andWhere('review.flagReason IS NULL AND taken.reviewId IS NULL')
      .andWhere('review.stars >= :minStars', { minStars })
      .andWhere('review.createdAt < :now', { now })
      .andWhere(NOT_NEW, { since: enabled ? agreedAt : now });
  }
}

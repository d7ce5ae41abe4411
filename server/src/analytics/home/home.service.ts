import { Injectable } from '@nestjs/common';
import type { Home } from '@shopbell/shared/api/home';
import { DAY } from '@shopbell/shared/durations';
import { monthSoFar, pastMonths } from '@shopbell/shared/numbers/calendar';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import { sideBySide } from '../../common/database/side-by-side';
import type { ShopCaller } from '../../common/http/access';
import { backlogCutoff, waitingCountsSql } from '../../reviews/waiting-reviews';
import { spanSumsSql, sumsOver, type SpanSumsRow } from '../metrics/metric-sums';
import { ShopBasisService } from '../shop-basis.service';
import { presentMetrics, withheldMetrics } from './metric-figures';
import {
  comparedBounds,
  presentRating,
  presentReviewTile,
  reviewFiguresSql,
  type ReviewFigures,
} from './review-figures';

const CELEBRATED_WITHIN = 30 * DAY;

type Figures = ReviewFigures & SpanSumsRow & Pick<Home, 'inbox'>;

const inboxSql = `SELECT to_json(counts) AS inbox FROM (${waitingCountsSql}) counts`;
const figuresQuery = sideBySide(reviewFiguresSql, spanSumsSql, inboxSql);

@Injectable()
export class HomeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly basis: ShopBasisService,
  ) {}

  async read({ shopId, userId, permissions }: ShopCaller): Promise<Home> {
    const basis = await this.basis.of(shopId);
    const { today, timeZone, data } = basis;
    const month = monthSoFar(today);
    const lastMonth = pastMonths(today, 1);
    const sums = sumsOver(shopId, [month, lastMonth, data]);
    const figures = onlyRow(
      await this.database.rows<Figures>(figuresQuery, [
        ...[
          shopId,
          userId,
          this.clock.before(CELEBRATED_WITHIN),
          ...comparedBounds(timeZone, month),
        ],
        ...sums.values,
        ...[shopId, backlogCutoff(this.clock)],
      ]),
    );
    const metrics = permissions.includes('analytics')
      ? presentMetrics(basis, { month, lastMonth }, sums.foundIn(figures))
      : withheldMetrics;
    return {
      month,
      monthPending: metrics.monthPending,
      tiles: { reviews: presentReviewTile(figures, timeZone), ...metrics.tiles },
      reviewCounts: {
        thisMonth: figures.thisMonth,
        lastMonth: figures.lastMonth,
        lastYear: figures.lastYear,
      },
      rating: presentRating(figures, basis.ratingGoalTenths),
      inbox: permissions.includes('reviews') ? figures.inbox : null,
      sales: metrics.sales,
      ...metrics.freshness,
    };
  }
}

import { Injectable } from '@nestjs/common';
import type { Freshness, MetricName } from '@shopbell/shared/api/analytics';
import type { Home, Tile } from '@shopbell/shared/api/home';
import { DAY } from '@shopbell/shared/durations';
import { monthSoFar, pastMonths, type Span } from '@shopbell/shared/numbers/calendar';
import { isPending } from '@shopbell/shared/numbers/ranges';
import { percentOf } from '@shopbell/shared/numbers/shares';
import { countLeads, revenueOf } from '@shopbell/shared/numbers/simulation';
import { Clock } from '../../common/clock';
import { Database, prepared } from '../../common/database/database';
import { onlyRow } from '../../common/database/only-row';
import type { ShopCaller } from '../../common/http/access';
import { dayIn } from '../../common/shop-time';
import { backlogCutoff, waitingCountsSql } from '../../reviews/waiting-reviews';
import { MetricSums } from '../metrics/metric-sums';
import { ShopBasisService, type ShopBasis } from '../shop-basis.service';
import { assumptionsOf } from '../simulation/assumptions-of';
import {
  comparedBounds,
  presentRating,
  reviewFiguresQuery,
  type ReviewFigures,
} from './review-figures';

const CELEBRATED_WITHIN = 30 * DAY;

const inboxQuery = prepared(waitingCountsSql);

interface MetricsPart extends Pick<Home, 'monthPending' | 'sales'> {
  freshness: Freshness;
  tiles: Omit<Home['tiles'], 'reviews'>;
}

interface ReviewsPart extends Pick<Home, 'reviewCounts' | 'rating'> {
  tile: Tile;
}

const withheld: MetricsPart = {
  freshness: { dataThrough: null, syncedAt: null, refreshFailed: false },
  monthPending: false,
  tiles: { calls: null, routes: null, web: null },
  sales: null,
};

@Injectable()
export class HomeService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly basis: ShopBasisService,
    private readonly sums: MetricSums,
  ) {}

  async read(caller: ShopCaller): Promise<Home> {
    const { shopId, permissions } = caller;
    const basis = await this.basis.of(shopId);
    const month = monthSoFar(basis.today);
    const [reviews, metrics, inbox] = await Promise.all([
      this.readReviews(caller, basis, month),
      permissions.includes('analytics') ? this.readMetrics(shopId, basis, month) : withheld,
      permissions.includes('reviews') ? this.readInbox(shopId) : null,
    ]);
    return {
      month,
      monthPending: metrics.monthPending,
      tiles: { reviews: reviews.tile, ...metrics.tiles },
      reviewCounts: reviews.reviewCounts,
      rating: reviews.rating,
      inbox,
      sales: metrics.sales,
      ...metrics.freshness,
    };
  }

  private async readInbox(shopId: string): Promise<Home['inbox']> {
    const values = [shopId, backlogCutoff(this.clock)];
    return onlyRow(await this.database.rows<Home['inbox']>(inboxQuery, values));
  }

  private async readReviews(
    { shopId, userId }: ShopCaller,
    { timeZone, ratingGoalTenths }: ShopBasis,
    month: Span,
  ): Promise<ReviewsPart> {
    const lately = this.clock.before(CELEBRATED_WITHIN);
    const values = [shopId, userId, lately, ...comparedBounds(timeZone, month)];
    const figures = onlyRow(await this.database.rows<ReviewFigures>(reviewFiguresQuery, values));
    const { count, thisMonth, lastMonth, lastYear, allOfLastMonth, firstWrittenAt } = figures;
    const since = firstWrittenAt && dayIn(timeZone, firstWrittenAt);
    return {
      tile: tile({ gain: thisMonth, total: count, lastMonth: allOfLastMonth, since }),
      reviewCounts: { thisMonth, lastMonth, lastYear },
      rating: presentRating(figures, ratingGoalTenths),
    };
  }

  private async readMetrics(shopId: string, basis: ShopBasis, month: Span): Promise<MetricsPart> {
    const { today, data, freshness, currency } = basis;
    const lastMonth = pastMonths(today, 1);
    const sumOf = await this.sums.over(shopId, [month, lastMonth, data]);
    const tileOf = (name: MetricName) =>
      tile({
        gain: sumOf(month)[name],
        total: data ? sumOf(data)[name] : 0,
        lastMonth: sumOf(lastMonth)[name],
        since: data && data.from,
      });
    const assumptions = assumptionsOf(basis);
    const salesIn = (span: Span) => revenueOf(countLeads(sumOf(span)), assumptions);
    return {
      freshness,
      monthPending: isPending(month, freshness.dataThrough),
      tiles: { calls: tileOf('calls'), routes: tileOf('routes'), web: tileOf('web') },
      sales: {
        revenue: salesIn(month),
        lastMonth: salesIn(lastMonth),
        currency,
        assumed: assumptions.assumed,
      },
    };
  }
}

const tile = (figures: Omit<Tile, 'percent'>): Tile => ({
  percent: percentOf(figures.gain, figures.total),
  ...figures,
});

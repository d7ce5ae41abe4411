import type { Freshness, MetricName, MetricTotals } from '@shopbell/shared/api/analytics';
import type { Home } from '@shopbell/shared/api/home';
import type { Span } from '@shopbell/shared/numbers/calendar';
import { isPending } from '@shopbell/shared/numbers/ranges';
import { countLeads, revenueOf } from '@shopbell/shared/numbers/simulation';
import type { ShopBasis } from '../shop-basis.service';
import { assumptionsOf } from '../simulation/assumptions-of';
import { presentTile } from './present-tile';

interface MetricsPart extends Pick<Home, 'monthPending' | 'sales'> {
  freshness: Freshness;
  tiles: Omit<Home['tiles'], 'reviews'>;
}

export const withheldMetrics: MetricsPart = {
  freshness: { dataThrough: null, syncedAt: null, refreshFailed: false },
  monthPending: false,
  tiles: { calls: null, routes: null, web: null },
  sales: null,
};

export function presentMetrics(
  basis: ShopBasis,
  { month, lastMonth }: Record<'month' | 'lastMonth', Span>,
  sumOf: (span: Span) => MetricTotals,
): MetricsPart {
  const { data, freshness, currency } = basis;
  const tileOf = (name: MetricName) =>
    presentTile({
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

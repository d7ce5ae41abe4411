import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MetricName, Metrics } from '@shopbell/shared/api/analytics';
import { Footnote } from '../../../components/charts/Footnote';
import { Notice } from '../../../components/Notice';
import type { FigureSync } from '../../../hooks/analytics/useFreshFigures';
import {
  useMetrics,
  useSearchTerms,
  useSimulation,
} from '../../../hooks/analytics/useRangeFigures';
import { Loaded } from '../../common/Loaded';
import { DataThrough } from '../DataThrough';
import { RangePicker, type RangeChoice } from '../RangePicker';
import { RefreshFailure } from '../RefreshFailure';
import { SalesCard } from '../sales/SalesCard';
import { TrendCard } from '../TrendCard';
import { BusiestWeekdays } from './BusiestWeekdays';
import { SearchTermList } from './SearchTermList';
import { ViewSources } from './ViewSources';

interface Props {
  metric: MetricName;
  range: RangeChoice;
}

export function MetricReport({ metric, range, sync }: Props & { sync: FigureSync }) {
  const { t } = useTranslation();
  const query = useMetrics(range.months);
  const simulation = useSimulation(range.months);
  const searchTerms = useSearchTerms(range.months);
  return (
    <>
      {!query.data && <RangePicker {...range} />}
      <Loaded query={query}>
        {metrics => (
          <View className="gap-3">
            <RefreshFailure sync={sync} query={query} />
            {isQuiet(metrics) && <Notice message={t('analytics.quiet')} />}
            <MetricTrend metrics={metrics} metric={metric} range={range} />
            <Loaded query={simulation}>
              {saved => <SalesCard saved={saved} months={range.months} />}
            </Loaded>
            {metrics.totals[metric] > 0 && (
              <BusiestWeekdays weekdays={metrics.weekdays} metric={metric} />
            )}
            <ViewSources metrics={metrics} />
            <Loaded query={searchTerms}>{found => <SearchTermList {...found} />}</Loaded>
          </View>
        )}
      </Loaded>
    </>
  );
}

const isQuiet = ({ dataThrough, totals }: Metrics) =>
  dataThrough !== null && Object.values(totals).every(total => total === 0);

function MetricTrend({ metrics, metric, range }: Props & { metrics: Metrics }) {
  const { t } = useTranslation();
  const { unit, buckets, totals, previous, lastYear, dataThrough, pendingDays } = metrics;
  return (
    <TrendCard
      name={t(`analytics.subjects.${metric}`)}
      unit={unit}
      buckets={buckets.map(bucket => ({
        ...bucket,
        value: bucket.pending ? null : bucket[metric],
      }))}
      total={totals[metric]}
      previous={previous && { ...previous, count: previous[metric] }}
      lastYear={lastYear && lastYear[metric]}
      range={range}
    >
      <DataThrough from={metrics.range.from} day={dataThrough} />
      {dataThrough !== null && pendingDays > 0 && (
        <Footnote>{t('analytics.pendingDays', { count: pendingDays })}</Footnote>
      )}
    </TrendCard>
  );
}

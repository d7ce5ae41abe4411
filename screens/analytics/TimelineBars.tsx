import { useTranslation } from 'react-i18next';
import { BarChart } from '../../components/charts/BarChart';
import type { ChartProps } from '../../components/charts/ChartFrame';
import { Footnote } from '../../components/charts/Footnote';
import { useTimeline, type Timeline } from '../../hooks/analytics/useTimeline';

export function TimelineBars({
  formatTick,
  ...timeline
}: Timeline & Pick<ChartProps, 'formatTick'>) {
  const { t } = useTranslation();
  const { unit, buckets } = timeline;
  const hasPartial = buckets.some(({ partial, value }) => partial && value);
  return (
    <>
      <BarChart {...useTimeline(timeline)} formatTick={formatTick} />
      {hasPartial && unit !== 'day' && <Footnote>{t(`analytics.chart.partial.${unit}`)}</Footnote>}
    </>
  );
}

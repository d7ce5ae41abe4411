import { useTranslation } from 'react-i18next';
import type { ReviewAnalytics, ReviewTally } from '@shopbell/shared/api/analytics';
import { FigureRow } from '../../../components/charts/FigureRow';
import { Footnote } from '../../../components/charts/Footnote';
import { LineChart } from '../../../components/charts/LineChart';
import { Panel } from '../../../components/charts/Panel';
import { useTimeline } from '../../../hooks/analytics/useTimeline';
import { useFormats } from '../../../hooks/useFormats';
import { NO_FIGURE } from '../../../utils/format';

/** Stars of axis around the line, so that a drift of 0.01 does not look like a cliff. */
const MARGIN = 0.2;

const axisAround = (ratings: number[]): [number, number] => [
  Math.max(1, Math.min(5 - MARGIN, ...ratings) - MARGIN),
  Math.min(5, Math.max(1 + MARGIN, ...ratings) + MARGIN),
];

export function RatingTrend({ reviews }: { reviews: ReviewAnalytics }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const title = t('analytics.rating.title');
  const timeline = useTimeline({
    name: title,
    unit: reviews.unit,
    buckets: reviews.buckets.map(bucket => ({
      ...bucket,
      partial: false,
      value: bucket.overallAverage,
    })),
    formatValue: rating => formats.decimal(rating, 2),
    missing: NO_FIGURE,
  });
  const ratings = timeline.points.flatMap(({ value }) => value ?? []);
  if (ratings.length === 0) return null;

  const meanOf = ({ average }: ReviewTally) =>
    average === null ? NO_FIGURE : formats.decimal(average, 2);
  const previous = { label: t('analytics.rating.previous'), value: meanOf(reviews.previous) };
  return (
    <Panel title={title} detail={t('analytics.rating.detail')}>
      <FigureRow
        figures={[
          { label: t('analytics.rating.now'), value: meanOf(reviews), tone: 'brand' },
          ...(reviews.unit === 'month' ? [] : [previous]),
          { label: t('analytics.rating.lastYear'), value: meanOf(reviews.lastYear) },
        ]}
      />
      <LineChart
        {...timeline}
        domain={axisAround(ratings)}
        restingKey={timeline.points.at(-1)?.key}
        formatTick={rating => formats.decimal(rating, 1)}
      />
      <Footnote>{t('analytics.rating.line')}</Footnote>
    </Panel>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Footnote } from '../../../components/charts/Footnote';
import { Notice } from '../../../components/Notice';
import { useReviewAnalytics } from '../../../hooks/analytics/useRangeFigures';
import { useFormats } from '../../../hooks/useFormats';
import { Loaded } from '../../common/Loaded';
import { RangePicker, type RangeChoice } from '../RangePicker';
import { TrendCard } from '../TrendCard';
import { RatingTrend } from './RatingTrend';
import { ReplyRecord } from './ReplyRecord';
import { LanguageBreakdown, StarBreakdown, TopicBreakdown } from './ReviewBreakdowns';

export function ReviewReport({ range }: { range: RangeChoice }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useReviewAnalytics(range.months);
  return (
    <>
      {!query.data && <RangePicker {...range} />}
      <Loaded query={query}>
        {reviews => (
          <View className="gap-3">
            {query.error && (
              <Notice
                mood="caution"
                title={t('analytics.stale.title')}
                message={query.error.reason}
              />
            )}
            {reviews.count === 0 && <Notice message={t('analytics.reviews.none')} />}
            <TrendCard
              name={t('analytics.subjects.reviews')}
              unit={reviews.unit}
              buckets={reviews.buckets.map(bucket => ({ ...bucket, value: bucket.count }))}
              total={reviews.count}
              previous={reviews.previous}
              lastYear={reviews.lastYear.count}
              range={range}
            >
              <Footnote>{formats.span(reviews.range)}</Footnote>
            </TrendCard>
            <RatingTrend reviews={reviews} />
            {reviews.count > 0 && (
              <>
                <ReplyRecord reviews={reviews} />
                <TopicBreakdown reviews={reviews} side="praised" />
                <TopicBreakdown reviews={reviews} side="criticised" />
                <StarBreakdown reviews={reviews} />
                <LanguageBreakdown reviews={reviews} />
              </>
            )}
          </View>
        )}
      </Loaded>
    </>
  );
}

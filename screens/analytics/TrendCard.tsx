import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countDays, type Span } from '@shopbell/shared/numbers/calendar';
import { percentChange } from '@shopbell/shared/numbers/shares';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { Timeline } from '../../hooks/analytics/useTimeline';
import { useFormats } from '../../hooks/useFormats';
import { NO_FIGURE, signed } from '../../utils/format';
import { RangePicker, type RangeChoice } from './RangePicker';
import { TimelineBars } from './TimelineBars';

interface Props extends Pick<Timeline, 'name' | 'unit' | 'buckets'> {
  total: number;
  /** Null where the data does not cover the stretch. */
  previous: (Span & { count: number }) | null;
  lastYear: number | null;
  range: RangeChoice;
  /** Footnotes. */
  children: ReactNode;
}

/** A count over the range: its total, how that has changed, and its chart. */
export function TrendCard({ total, previous, lastYear, range, children, ...timeline }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const reported = timeline.buckets.some(({ value }) => value !== null);
  // Then the period before is last year, and one badge says it.
  const coversYear = timeline.unit === 'month';

  // A rise from nothing has no percentage, so it is given as a count.
  function changeFrom(before: number) {
    const percent = percentChange(before, total);
    return percent === null ? signed(total, formats.number) : signed(percent, formats.percent);
  }
  function moodFrom(before: number) {
    if (total === before) return 'neutral';
    return total > before ? 'positive' : 'caution';
  }

  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap-reverse items-center justify-between gap-2">
        <View accessible className="min-w-32 shrink grow-[100]">
          <Text variant="caption" weight="semibold" tone="muted">
            {timeline.name}
          </Text>
          <Text variant="figure">{reported ? formats.number(total) : NO_FIGURE}</Text>
        </View>
        {/* A narrow phone gives it a line of its own, so that it stays put as the total changes. */}
        <View className="grow">
          <RangePicker {...range} short />
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {previous && !coversYear && previous.count + total > 0 && (
          <Badge
            mood={moodFrom(previous.count)}
            label={t('analytics.change.previous', {
              change: changeFrom(previous.count),
              count: countDays(previous),
            })}
          />
        )}
        {lastYear !== null && lastYear + total > 0 && (
          <Badge
            mood={moodFrom(lastYear)}
            label={t('analytics.change.lastYear', { change: changeFrom(lastYear) })}
          />
        )}
      </View>
      <TimelineBars {...timeline} formatValue={formats.number} formatTick={formats.compact} />
      <View>{children}</View>
    </Card>
  );
}

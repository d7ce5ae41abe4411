import { useTranslation } from 'react-i18next';
import type { BucketSpan, BucketUnit } from '@shopbell/shared/numbers/ranges';
import { monthAndDay, monthAndYear } from '../../utils/format';
import { useFormats } from '../useFormats';

export interface Timeline {
  /** What is measured. */
  name: string;
  unit: BucketUnit;
  buckets: (BucketSpan & { value: number | null })[];
  formatValue: (value: number) => string;
  /** Said of a bucket without a value. By default, that it is not reported yet. */
  missing?: string;
}

/** Words a series of days, weeks or months for a chart: its labels, readouts and spoken summary. */
export function useTimeline({ name, unit, buckets, formatValue, missing }: Timeline) {
  const { t } = useTranslation();
  const formats = useFormats();
  const parts = unit === 'month' ? monthAndYear : monthAndDay;

  const points = buckets.map(({ from, to, partial, value }) => {
    const dates = formats.span({ from, to }, parts);
    const when = partial ? t('analytics.chart.inPart', { dates }) : dates;
    const figure = value === null ? (missing ?? t('analytics.chart.pending')) : formatValue(value);
    const axisLabel = formats.day(from, parts);
    return { key: `${from} ${to}`, value, partial, axisLabel, readout: `${when} · ${figure}` };
  });

  const known = points.flatMap(({ value, readout }) => (value === null ? [] : { value, readout }));
  const ranked = [...known].sort((one, other) => other.value - one.value);
  const summary =
    known.length === 0
      ? t('analytics.chart.emptySummary', { name })
      : t('analytics.chart.summary', {
          name,
          unit: t(`analytics.chart.by.${unit}`),
          highest: ranked[0]?.readout,
          lowest: ranked.at(-1)?.readout,
          latest: known.at(-1)?.readout,
        });
  return { points, summary };
}

import { useTranslation } from 'react-i18next';
import type { MetricName, WeekdayAverages } from '@shopbell/shared/api/analytics';
import { BarChart } from '../../../components/charts/BarChart';
import { Panel } from '../../../components/charts/Panel';
import { useFormats } from '../../../hooks/useFormats';

export function BusiestWeekdays({
  weekdays,
  metric,
}: {
  weekdays: WeekdayAverages[];
  metric: MetricName;
}) {
  const { t } = useTranslation();
  const formats = useFormats();
  const points = weekdays.map(({ weekday, [metric]: value }) => {
    const name = formats.weekday(weekday, 'long');
    const axisLabel = formats.weekday(weekday, 'short');
    return { key: name, value, axisLabel, readout: `${name} · ${formats.decimal(value, 1)}` };
  });
  const [first, second] = [...points].sort((one, other) => other.value - one.value);
  const busiest = first?.value === second?.value ? undefined : first;
  const detail = t('analytics.weekdays.detail', { name: t(`analytics.subjects.${metric}`) });

  return (
    <Panel
      title={
        busiest
          ? t('analytics.weekdays.busiest', { day: busiest.key })
          : t('analytics.weekdays.title')
      }
      detail={detail}
    >
      <BarChart
        points={points}
        restingKey={busiest?.key}
        summary={[detail, ...points.map(({ readout }) => readout)].join('; ')}
        formatTick={formats.compact}
      />
    </Panel>
  );
}

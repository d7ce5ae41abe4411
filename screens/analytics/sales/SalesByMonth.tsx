import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toMajorUnits } from '@shopbell/shared/numbers/currency';
import { isPending } from '@shopbell/shared/numbers/ranges';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useFormats } from '../../../hooks/useFormats';
import { monthAndYear } from '../../../utils/format';
import { TimelineBars } from '../TimelineBars';

export function SalesByMonth({ form: { estimate, saved, money } }: { form: SalesForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (estimate.revenue === 0) return null;
  const months = estimate.byMonth.map(month => ({
    ...month,
    value: isPending(month, saved.dataThrough) ? null : month.revenue,
  }));
  const latestFirst = months.filter(({ value }) => value !== null).reverse();

  return (
    <Panel title={t('simulation.byMonth')}>
      <TimelineBars
        name={t('simulation.estimate')}
        unit="month"
        buckets={months}
        formatValue={money}
        formatTick={amount => formats.compact(toMajorUnits(amount, saved.currency))}
      />
      {latestFirst.map(({ from, partial, revenue, fromRoutes, fromCalls }) => {
        const dates = formats.day(from, monthAndYear);
        return (
          <View key={from} className="border-t border-rule pt-3">
            <FactRow
              label={partial ? t('analytics.chart.inPart', { dates }) : dates}
              value={money(revenue)}
              detail={t('simulation.split', { routes: money(fromRoutes), calls: money(fromCalls) })}
            />
          </View>
        );
      })}
    </Panel>
  );
}

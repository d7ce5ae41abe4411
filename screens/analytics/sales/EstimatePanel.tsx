import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/charts/Figure';
import { Footnote } from '../../../components/charts/Footnote';
import { Text } from '../../../components/Text';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useFormats } from '../../../hooks/useFormats';
import { NO_FIGURE } from '../../../utils/format';
import { DataThrough } from '../DataThrough';
import { AssumptionFields } from './AssumptionFields';

/** The estimate, its formula in the shop's own numbers, and the two inputs that change it. */
export function EstimatePanel({ form, children }: { form: SalesForm; children?: ReactNode }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { estimate, counts, assumptions, money, refused } = form;
  const formula = t('simulation.formula', {
    calls: t('simulation.count.calls', { count: counts.range.calls }),
    routes: t('simulation.count.routes', { count: counts.range.routes }),
    conversion: formats.percent(assumptions.conversionPercent),
    spend: money(assumptions.averageSpend),
  });
  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="section">
            {t('simulation.estimate')}
          </Text>
          <View>
            <Badge label={t('simulation.badge')} />
          </View>
        </View>
        <Figure variant="hero" tone="brand" value={refused ? NO_FIGURE : money(estimate.revenue)} />
        <Footnote>{refused ? t('simulation.correctInputs') : formula}</Footnote>
      </View>
      <AssumptionFields form={form} />
      <View>
        <Footnote>{t('simulation.ours')}</Footnote>
        <DataThrough day={form.saved.dataThrough} from={counts.range.from} />
      </View>
      {children}
    </Card>
  );
}

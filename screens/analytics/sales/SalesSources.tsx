import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/charts/Panel';
import { SplitBar } from '../../../components/charts/SplitBar';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';

export function SalesSources({ form: { estimate, money } }: { form: SalesForm }) {
  const { t } = useTranslation();
  const part = (label: string, size: number) => ({ label, size, value: money(size) });
  if (estimate.revenue === 0) return null;
  return (
    <Panel title={t('simulation.sources')}>
      <SplitBar
        parts={[
          part(t('analytics.subjects.routes'), estimate.fromRoutes),
          part(t('analytics.subjects.calls'), estimate.fromCalls),
        ]}
      />
    </Panel>
  );
}

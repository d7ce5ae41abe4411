import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';

export function SalesBand({ form: { estimate, money } }: { form: SalesForm }) {
  const { t } = useTranslation();
  return (
    <Panel title={t('simulation.band.title')} detail={t('simulation.band.detail')}>
      <FactRow label={t('simulation.band.low')} value={money(estimate.band.low)} />
      <FactRow label={t('simulation.band.high')} value={money(estimate.band.high)} />
    </Panel>
  );
}

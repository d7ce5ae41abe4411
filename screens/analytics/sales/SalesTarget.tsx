import { useTranslation } from 'react-i18next';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import { Notice } from '../../../components/Notice';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useSalesTarget } from '../../../hooks/analytics/useSalesTarget';
import { useFormats } from '../../../hooks/useFormats';
import { MoneyField } from '../../common/MoneyField';
import { leadKinds } from './leadKinds';

export function SalesTarget({ form }: { form: SalesForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { field, needed } = useSalesTarget(form);
  return (
    <Panel title={t('simulation.target.title')} detail={t('simulation.target.detail')}>
      <MoneyField {...field} label={t('simulation.target.label')} currency={form.saved.currency} />
      {needed === null && <Notice message={t('simulation.target.unreachable')} />}
      {needed &&
        leadKinds.map(kind => (
          <FactRow
            key={kind}
            label={t(`simulation.target.${kind}`)}
            value={formats.number(needed[kind])}
            detail={
              needed.more[kind] > 0
                ? t('simulation.target.more', { more: needed.more[kind] })
                : t('simulation.target.enough')
            }
          />
        ))}
    </Panel>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { gainFromMore } from '@shopbell/shared/numbers/what-if';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import { Segments } from '../../../components/Segments';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useFormats } from '../../../hooks/useFormats';
import { signed } from '../../../utils/format';
import { leadKinds } from './leadKinds';

const rises = [5, 10, 20, 50];

export function WhatIf({ form: { counts, assumptions, money } }: { form: SalesForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [rise, setRise] = useState(10);
  return (
    <Panel title={t('simulation.whatIf.title')}>
      <Segments
        label={t('simulation.whatIf.rise')}
        options={rises.map(value => ({ value, label: signed(value, formats.percent) }))}
        value={rise}
        onChange={setRise}
      />
      {leadKinds.map(kind => {
        const count = counts.recentMonth[kind];
        return (
          <FactRow
            key={kind}
            label={t(`simulation.whatIf.${kind}`, { rise: formats.percent(rise) })}
            value={t('simulation.whatIf.monthly', {
              amount: money(gainFromMore(count, rise, assumptions)),
            })}
            tone="positive"
            detail={t('simulation.whatIf.basis', {
              leads: t(`simulation.count.${kind}`, { count }),
            })}
          />
        );
      })}
    </Panel>
  );
}

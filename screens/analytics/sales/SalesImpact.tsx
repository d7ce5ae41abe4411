import { useTranslation } from 'react-i18next';
import { countDays } from '@shopbell/shared/numbers/calendar';
import type { SalesComparison } from '@shopbell/shared/numbers/simulation';
import { FactRow } from '../../../components/charts/FactRow';
import { Panel } from '../../../components/charts/Panel';
import type { SalesForm } from '../../../hooks/analytics/useSalesForm';
import { useFormats } from '../../../hooks/useFormats';
import { signed } from '../../../utils/format';

export function SalesImpact({ form: { estimate, counts, money } }: { form: SalesForm }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { previous, lastYear, sinceLinked } = estimate;
  const compared = ({ gain, revenue }: SalesComparison) =>
    ({
      value: signed(gain, money),
      tone: toneOf(gain),
      detail: t('simulation.impact.then', { amount: money(revenue) }),
    }) as const;
  return (
    <Panel
      title={t('simulation.impact.title')}
      detail={previous || lastYear ? undefined : t('simulation.impact.tooEarly')}
    >
      {previous && counts.previous && (
        <FactRow
          label={t('simulation.impact.previous', { count: countDays(counts.previous) })}
          {...compared(previous)}
        />
      )}
      {lastYear && <FactRow label={t('simulation.impact.lastYear')} {...compared(lastYear)} />}
      {sinceLinked !== null && counts.sinceLinked && (
        <FactRow
          label={t('simulation.impact.sinceLinked')}
          value={money(sinceLinked)}
          tone="brand"
          detail={t('simulation.impact.linkedOn', { date: formats.day(counts.sinceLinked.from) })}
        />
      )}
    </Panel>
  );
}

function toneOf(gain: number) {
  if (gain === 0) return 'strong';
  return gain > 0 ? 'positive' : 'caution';
}

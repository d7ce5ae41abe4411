import { useTranslation } from 'react-i18next';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { FactRow } from '../../components/charts/FactRow';
import { Panel } from '../../components/charts/Panel';
import { findingFact, findingName } from './findingWording';
import { FixButton } from './FixButton';

export function FindingCard({ finding }: { finding: Finding }) {
  const { t } = useTranslation();
  return (
    <Panel title={findingName(t, finding)} detail={t(`diagnosis.checks.${finding.check}.why`)}>
      <FactRow {...findingFact(t, finding)} tone="caution" />
      <FixButton finding={finding} />
    </Panel>
  );
}

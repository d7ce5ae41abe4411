import { useTranslation } from 'react-i18next';
import type { RankCheck } from '@shopbell/shared/api/diagnosis';
import { Card } from '../../components/Card';
import { LineChart } from '../../components/charts/LineChart';
import { useFormats } from '../../hooks/useFormats';
import { monthAndDay } from '../../utils/format';
import { rankText } from './rankWording';

const CHECKS_DRAWN = 13;
/** So that slipping one place does not look like a fall. */
const SHORTEST_AXIS = 10;

/** `checks` come newest first. The axis runs downwards, since first place is the top. */
export function RankChart({ checks }: { checks: RankCheck[] }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const points = checks
    .slice(0, CHECKS_DRAWN)
    .reverse()
    .map(({ id, rank, checkedAt }) => {
      const day = formats.day(formats.dayOf(checkedAt), monthAndDay);
      return { key: id, value: rank, axisLabel: day, readout: `${day} · ${rankText(t, rank)}` };
    });
  const ranks = points.flatMap(({ value }) => value ?? []);
  if (ranks.length < 2) return null;
  return (
    <Card>
      <LineChart
        points={points}
        summary={points.map(({ readout }) => readout).join(', ')}
        restingKey={points.at(-1)?.key}
        domain={[Math.max(SHORTEST_AXIS, ...ranks), 1]}
        // Rounding the axis adds a line at 0, which is no rank.
        formatTick={rank => (rank === 0 ? '' : rankText(t, rank))}
      />
    </Card>
  );
}

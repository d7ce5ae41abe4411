import type { TFunction } from 'i18next';
import { DEEPEST_RANK, type KeywordStanding, type RankCheck } from '@shopbell/shared/api/diagnosis';
import type { Change } from './StandingRow';

export const rankText = (t: TFunction, rank: number | null): string =>
  rank === null
    ? t('diagnosis.meo.beyond', { rank: DEEPEST_RANK })
    : t('diagnosis.meo.rank', { rank });

export function rankChange(
  t: TFunction,
  { latest, previous }: KeywordStanding<RankCheck>,
): Change | undefined {
  if (!latest || !previous || latest.rank === previous.rank) return undefined;
  if (latest.rank === null) return { label: t('diagnosis.meo.droppedOut'), isGain: false };
  if (previous.rank === null) return { label: t('diagnosis.meo.entered'), isGain: true };
  const isGain = latest.rank < previous.rank;
  const places = Math.abs(latest.rank - previous.rank);
  return { label: t(`diagnosis.meo.${isGain ? 'up' : 'down'}`, { places }), isGain };
}

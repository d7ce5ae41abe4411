import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { Rating } from '@shopbell/shared/api/home';
import { Footnote } from '../../components/charts/Footnote';
import { Panel } from '../../components/charts/Panel';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

export function RatingGoal({ rating }: { rating: Rating }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { shownAverage, goal, progress } = rating;
  const title = t('home.goal.title');
  const standing = shownAverage !== null && goal !== null && (
    <Text variant="caption" tone="muted">
      <Text weight="bold">{formats.decimal(shownAverage, 2)}</Text>{' '}
      {t('home.goal.of', { goal: formats.decimal(goal, 1) })}
    </Text>
  );
  return (
    <Panel title={title} aside={standing}>
      {progress !== null && <Meter label={title} share={progress} tone="star" />}
      <Footnote>{wayAhead(rating, t)}</Footnote>
    </Panel>
  );
}

function wayAhead({ goal, fiveStarsNeeded }: Rating, t: TFunction): string {
  if (goal === null) return t('home.goal.notSet');
  if (fiveStarsNeeded === null) return t('home.goal.highest');
  if (fiveStarsNeeded === 0) return t('home.goal.held');
  return t('home.goal.needed', { count: fiveStarsNeeded });
}

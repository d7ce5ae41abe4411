import { useTranslation } from 'react-i18next';
import { dateParts, type Day } from '@shopbell/shared/numbers/calendar';
import { Footnote } from '../../components/charts/Footnote';
import { useFormats } from '../../hooks/useFormats';
import { monthAndDay } from '../../utils/format';

/** Dates a figure: where its range starts, and the last day that Google has reported. */
export function DataThrough({ from, day }: { from: Day; day: Day | null }) {
  const { t } = useTranslation();
  const formats = useFormats();
  if (!day) return <Footnote>{t('analytics.nothingReported')}</Footnote>;
  const sameYear = dateParts(from).year === dateParts(day).year;
  const date = formats.day(day, sameYear ? monthAndDay : undefined);
  return <Footnote>{t('analytics.dataThrough', { from: formats.day(from), date })}</Footnote>;
}

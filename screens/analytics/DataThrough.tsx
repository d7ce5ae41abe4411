import { useTranslation } from 'react-i18next';
import type { Day } from '@shopbell/shared/numbers/calendar';
import { Footnote } from '../../components/charts/Footnote';
import { useFormats } from '../../hooks/useFormats';
import { monthAndDay } from '../../utils/format';

/** Dates a figure: where its range starts, and the last day that Google has reported. */
export function DataThrough({ from, day }: { from: Day; day: Day | null }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <Footnote>
      {day
        ? t('analytics.dataThrough', {
            from: formats.day(from),
            date: formats.day(day, monthAndDay),
          })
        : t('analytics.nothingReported')}
    </Footnote>
  );
}

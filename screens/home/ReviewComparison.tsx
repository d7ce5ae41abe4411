import { useTranslation } from 'react-i18next';
import type { Home } from '@shopbell/shared/api/home';
import { FigureRow } from '../../components/charts/FigureRow';
import { Panel } from '../../components/charts/Panel';
import { useFormats } from '../../hooks/useFormats';
import { monthAndDay } from '../../utils/format';

const stretches = ['thisMonth', 'lastMonth', 'lastYear'] as const;

export function ReviewComparison({ home: { month, reviewCounts } }: { home: Home }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const figures = stretches.map(stretch => ({
    label: t(`home.comparison.${stretch}`),
    value: formats.number(reviewCounts[stretch]),
    tone: stretch === 'thisMonth' ? ('brand' as const) : undefined,
  }));
  return (
    <Panel
      title={t('home.comparison.title')}
      detail={t('home.comparison.detail', { dates: formats.span(month, monthAndDay) })}
    >
      <FigureRow figures={figures} />
    </Panel>
  );
}

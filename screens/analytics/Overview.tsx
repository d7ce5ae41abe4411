import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { metricNames } from '@shopbell/shared/api/analytics';
import type { RangeMonths } from '@shopbell/shared/numbers/ranges';
import { ChipBar } from '../../components/ChipBar';
import { Scroll } from '../../components/layout/Scroll';
import { useFreshFigures } from '../../hooks/analytics/useFreshFigures';
import { MetricReport } from './metrics/MetricReport';
import { ReviewReport } from './reviews/ReviewReport';

const subjects = [...metricNames, 'reviews'] as const;
type Subject = (typeof subjects)[number];

interface Props {
  subject: Subject;
  onSubjectChange: (subject: Subject) => void;
}

export function Overview({ subject, onSubjectChange }: Props) {
  const { t } = useTranslation();
  const sync = useFreshFigures();
  const [months, setMonths] = useState<RangeMonths>(1);
  const range = { months, onChange: setMonths };
  return (
    <>
      <View className="px-gutter pb-2 pt-1">
        <ChipBar
          label={t('analytics.subject')}
          options={subjects.map(value => ({ value, label: t(`analytics.subjects.${value}`) }))}
          value={subject}
          onChange={onSubjectChange}
        />
      </View>
      {/* Keyed, so that another subject opens at its chart and not halfway down. */}
      <Scroll key={subject} onRefresh={sync.refresh}>
        {subject === 'reviews' ? (
          <ReviewReport range={range} />
        ) : (
          <MetricReport metric={subject} range={range} sync={sync} />
        )}
      </Scroll>
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { diagnosisApi } from '@shopbell/shared/api/diagnosis';
import { FactRow } from '../../components/charts/FactRow';
import { useFreshOnReturn } from '../../hooks/api/useFreshOnReturn';
import { usePages } from '../../hooks/api/usePages';
import { useFormats } from '../../hooks/useFormats';
import type { RoutedProps } from '../../navigation/types';
import { KeywordHistory } from './KeywordHistory';
import { RankChart } from './RankChart';
import { rankText } from './rankWording';

export function RankHistoryScreen({ route: { params } }: RoutedProps<'RankHistory'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = usePages(diagnosisApi.rankHistory, params, useFreshOnReturn());
  return (
    <KeywordHistory
      {...params}
      title={t('diagnosis.meo.history')}
      query={query}
      chart={<RankChart checks={query.data ?? []} />}
      row={({ rank, checkedAt }) => (
        <View className="py-3">
          <FactRow label={formats.date(checkedAt)} value={rankText(t, rank)} />
        </View>
      )}
    />
  );
}

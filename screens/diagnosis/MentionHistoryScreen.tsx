import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { diagnosisApi, type AioRun } from '@shopbell/shared/api/diagnosis';
import { mentionPercent } from '@shopbell/shared/diagnosis/findings';
import { FactRow } from '../../components/charts/FactRow';
import { useFreshOnReturn } from '../../hooks/api/useFreshOnReturn';
import { usePages } from '../../hooks/api/usePages';
import { useFormats } from '../../hooks/useFormats';
import type { RoutedProps } from '../../navigation/types';
import { NO_FIGURE } from '../../utils/format';
import { AssistantRates } from './AssistantRates';
import { KeywordHistory } from './KeywordHistory';

export function MentionHistoryScreen({ route: { params } }: RoutedProps<'MentionHistory'>) {
  return (
    <KeywordHistory
      {...params}
      title={useTranslation().t('diagnosis.aio.history')}
      query={usePages(diagnosisApi.runHistory, params, useFreshOnReturn())}
      row={run => <PastRun run={run} />}
    />
  );
}

function PastRun({ run }: { run: AioRun }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const percent = mentionPercent(run);
  return (
    <View className="gap-2 py-4">
      <FactRow
        label={formats.dateTime(run.runAt)}
        value={percent === null ? NO_FIGURE : formats.percent(percent)}
        detail={run.countsQuota ? undefined : t('diagnosis.aio.wasFree')}
        tone="brand"
      />
      <AssistantRates run={run} />
    </View>
  );
}

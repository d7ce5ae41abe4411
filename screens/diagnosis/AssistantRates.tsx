import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { assistants, type AioRun } from '@shopbell/shared/api/diagnosis';
import { mentionPercent } from '@shopbell/shared/diagnosis/findings';
import { Footnote } from '../../components/charts/Footnote';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

export function AssistantRates({ run }: { run: AioRun }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View className="flex-row gap-3">
      {assistants.map(assistant => {
        const name = t(`diagnosis.assistants.${assistant}`);
        const percent = mentionPercent(run.results.find(result => result.assistant === assistant));
        return (
          <View key={assistant} accessible className="flex-1 gap-0.5">
            <Footnote>{name}</Footnote>
            {percent === null ? (
              <Text variant="small" tone="muted">
                {t('diagnosis.notMeasured')}
              </Text>
            ) : (
              <>
                <Text weight="bold">{formats.percent(percent)}</Text>
                <Meter label={name} share={percent / 100} />
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AioRun, KeywordStanding } from '@shopbell/shared/api/diagnosis';
import { mentionPercent } from '@shopbell/shared/diagnosis/findings';
import { Card } from '../../components/Card';
import { useFormats } from '../../hooks/useFormats';
import { signed } from '../../utils/format';
import { AssistantRates } from './AssistantRates';
import { StandingRow } from './StandingRow';

interface Props {
  standing: KeywordStanding<AioRun>;
  children: ReactNode;
}

export function MentionCard({ standing, children }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { keywordId, text, latest, previous, attempt } = standing;
  const [now, before] = [mentionPercent(latest), mentionPercent(previous)];
  const gain = now === null || before === null ? 0 : now - before;
  const label = t('diagnosis.aio.points', { points: signed(gain, formats.number) });
  return (
    <Card className="gap-3">
      <View className="-my-3">
        <StandingRow
          keyword={text}
          attempt={attempt}
          measuredAt={latest?.runAt}
          figure={now === null ? undefined : formats.percent(now)}
          change={gain === 0 ? undefined : { label, isGain: gain > 0 }}
          onOpenHistory={() => navigation.navigate('MentionHistory', { keywordId })}
        />
      </View>
      {latest && <AssistantRates run={latest} />}
      {children}
    </Card>
  );
}

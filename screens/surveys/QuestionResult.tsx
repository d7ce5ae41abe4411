import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionTotals } from '@shopbell/shared/api/surveys';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/charts/FactRow';
import { Footnote } from '../../components/charts/Footnote';
import { Meter } from '../../components/Meter';
import { Stars } from '../../components/Stars';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { WrittenAnswers } from './WrittenAnswers';

export function QuestionResult({ totals }: { totals: QuestionTotals }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { label, type, retired, answerCount: count, averageStars, texts } = totals;
  return (
    <Card className="gap-3">
      {retired && <Badge label={t('surveys.results.retired')} />}
      <View>
        <Text role="heading" weight="bold">
          {label}
        </Text>
        <Footnote>{`${t(`surveys.types.${type}`)} · ${t('surveys.answers', { count })}`}</Footnote>
      </View>
      {averageStars !== null && (
        <View className="flex-row items-center gap-3">
          <Text variant="figure">{formats.decimal(averageStars, 1)}</Text>
          <Stars count={Math.round(averageStars)} size={18} />
        </View>
      )}
      {count > 0 && <Shares totals={totals} />}
      <WrittenAnswers texts={texts} />
    </Card>
  );
}

function Shares({ totals: { type, counts, answerCount } }: { totals: QuestionTotals }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const rated = type === 'stars';
  return counts.map(({ value, count, retired }) => {
    const label = rated ? t('common.stars', { count: Number(value) }) : value;
    const share = count / answerCount;
    return (
      <View key={value} className="gap-1">
        <FactRow
          label={label}
          value={`${formats.percent(share * 100, 0)} (${formats.number(count)})`}
          detail={retired ? t('surveys.results.retiredOption') : undefined}
        />
        <Meter label={label} share={share} tone={rated ? 'star' : 'brand'} />
      </View>
    );
  });
}

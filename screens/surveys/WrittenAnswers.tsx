import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { QuestionTotals } from '@shopbell/shared/api/surveys';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Footnote } from '../../components/charts/Footnote';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

const SHOWN_AT_FIRST = 3;

export function WrittenAnswers({ texts }: Pick<QuestionTotals, 'texts'>) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? texts : texts.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map(({ id, text, createdAt }) => (
        <View key={id} className="gap-0.5 border-t border-rule pt-3">
          <Text selectable>{text}</Text>
          <Footnote>{formats.ago(createdAt)}</Footnote>
        </View>
      ))}
      {shown.length < texts.length && (
        <CapsuleButton
          label={t('surveys.results.showNewest', { most: texts.length })}
          variant="quiet"
          size="small"
          onPress={() => setExpanded(true)}
        />
      )}
    </>
  );
}

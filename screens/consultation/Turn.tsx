import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NextAction } from '@shopbell/shared/api/consultation';
import { Notice } from '../../components/Notice';
import { Prose } from '../../components/Prose';
import { RowGroup } from '../../components/RowGroup';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { ArrivingTurn } from '../../hooks/consultation/useConversation';
import { NextActionRow } from './NextActionRow';

interface Props extends ArrivingTurn {
  unbackedFigures?: string[];
  actions?: NextAction[];
}

export const Turn = memo(function Turn({
  question,
  text,
  unbackedFigures = [],
  actions = [],
}: Props) {
  const { t } = useTranslation();
  return (
    <View className="gap-4 px-gutter py-3">
      <View className="ml-8 max-w-full self-end rounded-card rounded-br-md bg-brand px-4 py-2.5">
        <Text tone="inverse" selectable>
          {question}
        </Text>
      </View>
      {text ? (
        <Prose>{text}</Prose>
      ) : (
        <View className="flex-row items-center gap-2">
          <Spinner />
          <Text variant="small" tone="muted" className="shrink">
            {t('consultation.thinking')}
          </Text>
        </View>
      )}
      {unbackedFigures.length > 0 && (
        <Notice
          mood="caution"
          title={t('consultation.unbacked.title', { figures: unbackedFigures.join(' · ') })}
          message={t('consultation.unbacked.message')}
        />
      )}
      {actions.length > 0 && (
        <View className="gap-2">
          <Text role="heading" variant="small" weight="semibold" tone="muted">
            {t('consultation.nextActions')}
          </Text>
          <RowGroup>
            {actions.map((action, place) => (
              <NextActionRow key={place} {...action} />
            ))}
          </RowGroup>
        </View>
      )}
    </View>
  );
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AutopilotReply } from '@shopbell/shared/api/autopilot';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { Byline } from '../../reviews/Byline';

const fateMoods = {
  published: 'positive',
  edited: 'brand',
  removed: 'neutral',
  rejected: 'danger',
} as const;

export function SentReplyRow({ reply, onPress }: { reply: AutopilotReply; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} className="gap-2 py-3.5">
      <Byline review={reply} />
      {reply.reviewText ? (
        <Text variant="small" tone="muted" numberOfLines={2}>
          {reply.reviewText}
        </Text>
      ) : null}
      <View className="rounded-field bg-surface p-3">
        <Text variant="small" numberOfLines={5}>
          {reply.text}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Badge label={t(`autopilot.history.fates.${reply.fate}`)} mood={fateMoods[reply.fate]} />
        {reply.isBackfill && <Badge label={t('autopilot.history.backfill')} />}
      </View>
    </Touchable>
  );
}

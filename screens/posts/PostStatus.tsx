import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post, PostState } from '@shopbell/shared/api/posts';
import { Badge } from '../../components/Badge';
import type { Mood } from '../../components/moods';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';

const stateMoods: Record<PostState, Mood> = {
  draft: 'neutral',
  scheduled: 'brand',
  publishing: 'brand',
  published: 'positive',
  failed: 'danger',
  rejected: 'danger',
  external: 'neutral',
};

export function PostStatus({ post }: { post: Post }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { state, automatic, scheduledAt, publishedAt, createdAt } = post;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {automatic && state === 'draft' ? (
        <Badge mood="caution" label={t('posts.awaitingApproval')} />
      ) : (
        <Badge mood={stateMoods[state]} label={t(`posts.states.${state}`)} />
      )}
      <Text variant="caption" tone="muted">
        {state === 'scheduled' && scheduledAt
          ? formats.dateTime(scheduledAt)
          : formats.date(publishedAt ?? createdAt)}
        {automatic ? ` · ${t('posts.automatic')}` : null}
      </Text>
    </View>
  );
}

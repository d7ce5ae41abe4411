import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { Post } from '@shopbell/shared/api/posts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { OpenOnGoogle } from './OpenOnGoogle';
import { PostStatus } from './PostStatus';

export function PostRow({ post, onPress }: { post: Post; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <View>
      <Touchable testID="post-row" onPress={onPress} className="gap-2.5 py-4">
        <View className="pr-8">
          <PostStatus post={post} />
        </View>
        <View className="flex-row gap-3">
          <Text
            variant="small"
            tone={post.text ? 'strong' : 'muted'}
            numberOfLines={3}
            className="flex-1 self-start"
          >
            {post.text.replace(/\s+/g, ' ') || t('posts.noText')}
          </Text>
          {post.imageUrl ? (
            <View aria-hidden className="h-14 w-[74px] overflow-hidden rounded-xl bg-sunken">
              <Image source={{ uri: post.imageUrl }} className="flex-1" />
            </View>
          ) : null}
        </View>
      </Touchable>
      <View className="absolute -right-3 top-1">
        <OpenOnGoogle url={post.externalUrl} />
      </View>
    </View>
  );
}

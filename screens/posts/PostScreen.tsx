import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import type { Post } from '@shopbell/shared/api/posts';
import { CapsuleButton } from '../../components/CapsuleButton';
import { Card } from '../../components/Card';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { Placard } from '../../components/Placard';
import { Text } from '../../components/Text';
import { useShop } from '../../contexts/ShopsContext';
import { usePost } from '../../hooks/posts/usePosts';
import type { RoutedProps } from '../../navigation/types';
import { links } from '../../services/native/links';
import { Screen } from '../common/Screen';
import { Unloaded } from '../common/Unloaded';
import { PostEditor } from './PostEditor';
import { PostPicture } from './PostPicture';
import { PostStatus } from './PostStatus';

export function PostScreen({ route }: RoutedProps<'Post'>) {
  const postId = route.params?.postId;
  return postId ? <SavedPost key={postId} postId={postId} /> : <PostEditor />;
}

const isEditable = ({ state }: Post) => state !== 'publishing' && state !== 'external';

function SavedPost({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const query = usePost(postId);
  const isRefused = query.error?.status === 403;
  // The server answers for a deleted post as it does for a stranger's.
  const isDeleted = useShop().permissions.includes('posts') && isRefused;
  const post = isRefused ? undefined : query.data;
  if (post) return isEditable(post) ? <PostEditor opened={post} /> : <ReadOnlyPost post={post} />;
  return (
    <Screen title={t('posts.title')}>
      <Scroll>
        {isDeleted ? (
          <Placard icon={Trash2} mood="neutral" title={t('posts.remove.done')} />
        ) : (
          <Unloaded query={query} />
        )}
      </Scroll>
    </Screen>
  );
}

function ReadOnlyPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const url = post.externalUrl;
  return (
    <Screen
      title={t('posts.title')}
      footer={
        url ? (
          <CapsuleButton
            icon={ExternalLink}
            label={t('posts.openOnGoogle')}
            onPress={() => void links.open(url)}
          />
        ) : null
      }
    >
      <Scroll>
        <PostStatus post={post} />
        {post.imageUrl ? <PostPicture url={post.imageUrl} /> : null}
        <Card>
          <Text selectable>{post.text || t('posts.noText')}</Text>
        </Card>
        <Notice
          message={t(
            post.state === 'external' ? 'posts.readOnly.external' : 'posts.readOnly.publishing',
          )}
        />
      </Scroll>
    </Screen>
  );
}

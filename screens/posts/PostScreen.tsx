import { useTranslation } from 'react-i18next';
import type { Post } from '@shopbell/shared/api/posts';
import { Card } from '../../components/Card';
import { Scroll } from '../../components/layout/Scroll';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { usePost } from '../../hooks/posts/usePosts';
import type { ScreenProps } from '../../navigation/types';
import { Loaded } from '../common/Loaded';
import { Screen } from '../common/Screen';
import { OpenOnGoogle } from './OpenOnGoogle';
import { PostEditor } from './PostEditor';
import { PostPicture } from './PostPicture';
import { PostStatus } from './PostStatus';

export function PostScreen({ route }: ScreenProps<'Post'>) {
  const postId = route.params?.postId;
  return postId ? <SavedPost key={postId} postId={postId} /> : <PostEditor />;
}

const isEditable = ({ state }: Post) => state !== 'publishing' && state !== 'external';

function SavedPost({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const query = usePost(postId);
  if (query.data && isEditable(query.data) && query.error?.status !== 403)
    return <PostEditor opened={query.data} />;
  return (
    <Screen
      title={t('posts.title')}
      actions={<OpenOnGoogle url={query.data?.externalUrl ?? null} />}
    >
      <Scroll>
        <Loaded query={query}>{post => <ReadOnlyPost post={post} />}</Loaded>
      </Scroll>
    </Screen>
  );
}

function ReadOnlyPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  return (
    <>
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
    </>
  );
}

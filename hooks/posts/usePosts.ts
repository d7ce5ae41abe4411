import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { postsApi, type Post, type PostFilter } from '@shopbell/shared/api/posts';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import type { CallFailure } from '../../services/callFailure';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';
import { useEndpoint } from '../api/useEndpoint';
import { usePages } from '../api/usePages';

/** Google gives a post its address a little after accepting it. */
const isUnderWay = (post?: Post) =>
  post?.state === 'publishing' || (post?.state === 'published' && !post.externalUrl);

const rereadAfter = (following: boolean) => (following ? 2 * SECOND : MINUTE);

export function usePostList(filter: PostFilter) {
  const shopId = useShop().id;
  const [following, setFollowing] = useState(false);
  const query = usePages(
    postsApi.list,
    { shopId, filter },
    { refetchInterval: useIsFocused() && rereadAfter(following) },
  );
  const anyUnderWay = query.data?.some(isUnderWay) ?? false;
  if (anyUnderWay !== following) setFollowing(anyUnderWay);

  async function refreshFromGoogle() {
    await callApi(postsApi.refresh, { shopId }).catch(({ message }: CallFailure) =>
      toast.failed(message),
    );
    await query.refetch();
  }
  return { query, refreshFromGoogle };
}

export const usePost = (postId: string) =>
  useEndpoint(
    postsApi.read,
    { postId },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => rereadAfter(isUnderWay(state.data)),
    },
  );

import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { postsApi, type PostFilter } from '@shopbell/shared/api/posts';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import type { ApiError } from '../../services/apiError';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';
import { useEndpoint } from '../api/useEndpoint';
import { usePages } from '../api/usePages';

const rereadAfter = (isPublishing: boolean) => (isPublishing ? 2 * SECOND : MINUTE);

export function usePostList(filter: PostFilter) {
  const shopId = useShop().id;
  const [following, setFollowing] = useState(false);
  const query = usePages(
    postsApi.list,
    { shopId, filter },
    { refetchInterval: useIsFocused() && rereadAfter(following) },
  );
  const isPublishing = query.data?.some(({ state }) => state === 'publishing') ?? false;
  if (isPublishing !== following) setFollowing(isPublishing);

  async function refreshFromGoogle() {
    await callApi(postsApi.refresh, { shopId }).catch(({ message }: ApiError) =>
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
      refetchInterval: ({ state }) => rereadAfter(state.data?.state === 'publishing'),
    },
  );

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredImage } from '@shopbell/shared/api/media';
import {
  postsApi,
  type PictureKind,
  type Post,
  type PublishInput,
} from '@shopbell/shared/api/posts';
import { useShop } from '../../contexts/ShopsContext';
import { keyOf } from '../../services/cacheKeys';
import { callApi } from '../../services/http';
import { toast } from '../../services/toast';
import { useRefresh } from '../api/useRefresh';
import { useKeptEdits } from '../useKeptEdits';

export type Picture = StoredImage & { kind: PictureKind };

interface Content {
  text: string;
  picture: Picture | null;
}

function contentOf(post: Post | undefined): Content {
  const { text = '', imageId: id, imageUrl: url, imageKind: kind = 'none' } = post ?? {};
  return { text, picture: id && url && kind !== 'none' ? { id, url, kind } : null };
}

/** A post's content on screen. Publishing saves it first, so exactly that is what goes out. */
export function usePostEditor(opened: Post | undefined, onSent: () => void) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const cache = useQueryClient();
  const refresh = useRefresh();
  const [created, setCreated] = useState<Post>();
  const post = opened ?? created;
  const { edits, add, drop } = useKeptEdits<Content>(`post:${post?.id ?? `new:${shopId}`}`);
  const saved = contentOf(post);
  const { text, picture } = { ...saved, ...edits };
  const changed = text !== saved.text || picture?.id !== saved.picture?.id;

  useEffect(() => {
    if (edits && !changed) drop();
  }, [edits, changed, drop]);

  function remember(latest: Post) {
    cache.setQueryData(keyOf(postsApi.read, { postId: latest.id }), latest);
    void refresh(postsApi.list);
  }

  async function store(): Promise<Post> {
    if (post && !changed) return post;
    const content = { text, imageId: picture?.id, imageKind: picture?.kind };
    const stored = await (post
      ? callApi(postsApi.edit, { postId: post.id, ...content })
      : callApi(postsApi.create, { shopId, ...content }));
    remember(stored);
    setCreated(stored);
    drop();
    return stored;
  }

  const save = useMutation({
    mutationFn: store,
    onSuccess: ({ state }) =>
      toast.done(t(state === 'published' ? 'posts.updated' : 'common.saved')),
    onError: ({ reason }) => toast.failed(reason),
  });

  const publish = useMutation({
    mutationFn: async (when: PublishInput) =>
      callApi(postsApi.publish, { postId: (await store()).id, ...when }),
    onSuccess(sent) {
      toast.done(t(sent.state === 'scheduled' ? 'posts.schedule.done' : 'posts.sending'));
      onSent();
      remember(sent);
    },
  });

  return {
    post,
    text,
    picture,
    changed,
    change: add,
    discard: drop,
    save: () => save.mutate(),
    saving: save.isPending,
    publishNow: () => publish.mutate({}, { onError: ({ reason }) => toast.failed(reason) }),
    /** For a form: a failure rejects. */
    schedule: publish.mutateAsync,
    publishing: publish.isPending,
  };
}

export type PostEditing = ReturnType<typeof usePostEditor>;

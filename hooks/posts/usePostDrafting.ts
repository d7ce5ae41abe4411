import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { DraftProgress } from '@shopbell/shared/api/drafts';
import { postsApi } from '@shopbell/shared/api/posts';
import { useShop } from '../../contexts/ShopsContext';
import { streamApi } from '../../services/stream';
import { useDisplayLanguage } from '../useDisplayLanguage';

/** Has the AI write the post, taking what is in the editor as the owner's notes. */
export function usePostDrafting(text: string, setText: (text: string) => void) {
  const shopId = useShop().id;
  const lang = useDisplayLanguage();
  const [preview, setPreview] = useState('');
  const [last, setLast] = useState<{ notes: string; draft: string }>();
  const call = useRef<AbortController>(undefined);
  useEffect(() => () => call.current?.abort(), []);

  const onProgress = (progress: DraftProgress) =>
    setPreview(shown => (progress.kind === 'text' ? shown + progress.text : ''));

  const { mutate, isPending, error } = useMutation({
    mutationFn(notes: string) {
      setPreview('');
      const { signal } = (call.current = new AbortController());
      return streamApi(postsApi.draft, { shopId, lang, notes }, { signal, onProgress });
    },
    onSuccess({ text: draft }, notes) {
      setLast({ notes, draft });
      setText(draft);
    },
  });

  // Until the draft is edited, another try starts from the same notes, and they can be had back.
  const untouched = last?.draft === text ? last : undefined;
  return {
    write: () => mutate(untouched?.notes ?? text),
    undo: untouched?.notes ? () => setText(untouched.notes) : undefined,
    isRedraft: untouched !== undefined,
    busy: isPending,
    /** Not checked yet, so only for reading. */
    preview,
    problem: error?.reason,
  };
}

export type PostDrafting = ReturnType<typeof usePostDrafting>;

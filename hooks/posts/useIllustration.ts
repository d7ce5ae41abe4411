import { useEffect, useEffectEvent, useState } from 'react';
import type { StoredImage } from '@shopbell/shared/api/media';
import { IllustrationInput, postsApi } from '@shopbell/shared/api/posts';
import { SECOND } from '@shopbell/shared/durations';
import { useShop } from '../../contexts/ShopsContext';
import { callApi } from '../../services/http';
import { useEndpoint } from '../api/useEndpoint';
import { useForm } from '../api/useForm';

/** Orders an illustration for a post's text, and follows the order until it is drawn or has failed. */
export function useIllustration(text: string, onDrawn: (image: StoredImage) => void) {
  const shopId = useShop().id;
  const [wanted, setWanted] = useState(false);
  const [illustrationId, setIllustrationId] = useState('');

  const form = useForm({
    shape: IllustrationInput,
    initialValues: { shopId, headline: '' },
    submit: async input =>
      setIllustrationId((await callApi(postsApi.illustrate, { ...input, text })).id),
  });

  const following = wanted && illustrationId !== '';
  const { data, error } = useEndpoint(
    postsApi.readIllustration,
    { illustrationId },
    {
      enabled: following,
      gcTime: 0,
      refetchInterval: ({ state }) => !state.data?.image && !state.data?.error && SECOND,
    },
  );

  const image = data?.image;
  const handOver = useEffectEvent(onDrawn);
  useEffect(() => {
    if (image) handOver(image);
  }, [image]);

  return {
    wanted,
    setWanted: (value: boolean) => {
      setWanted(value);
      setIllustrationId('');
    },
    headline: form.field('headline'),
    draw: form.submit,
    busy: form.busy || (following && !image && !data?.error),
    isDrawn: Boolean(image),
    problem: form.failure ?? data?.error ?? error?.message,
  };
}

export type Illustrating = ReturnType<typeof useIllustration>;

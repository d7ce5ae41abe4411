import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  consultationApi,
  type ChatProgress,
  type ChatTurn,
} from '@shopbell/shared/api/consultation';
import type { Page } from '@shopbell/shared/api/page';
import { useShop } from '../../contexts/ShopsContext';
import { pagesKeyOf } from '../../services/cacheKeys';
import { streamApi } from '../../services/stream';
import { useAction } from '../api/useAction';
import { usePages } from '../api/usePages';

export type ArrivingTurn = Pick<ChatTurn, 'question' | 'text'>;

type History = InfiniteData<Page<ChatTurn>>;

const withNewest = (history: History, turn: ChatTurn): History => ({
  ...history,
  pages: history.pages.map((page, place) =>
    place > 0 ? page : { ...page, items: [turn, ...page.items.filter(({ id }) => id !== turn.id)] },
  ),
});

export const useChatHistory = () => usePages(consultationApi.history, { shopId: useShop().id });

export const useClearChat = () =>
  useAction(consultationApi.clear, {
    refreshes: [consultationApi.history],
    doneMessage: useTranslation().t('consultation.clear.done'),
  });

/** Leaving the screen does not stop an answer: it is in the history on return. */
export function useAsking() {
  const shopId = useShop().id;
  const cache = useQueryClient();
  const [arriving, setArriving] = useState<ArrivingTurn>();
  const request = useRef<AbortController>(undefined);

  async function ask(question: string) {
    request.current = new AbortController();
    setArriving({ question, text: '' });
    const onProgress = ({ text }: ChatProgress) =>
      setArriving(soFar => soFar && { question, text: soFar.text + text });
    const turn = await streamApi(
      consultationApi.ask,
      { shopId, message: question },
      { signal: request.current.signal, onProgress },
    ).finally(() => setArriving(undefined));
    const queryKey = pagesKeyOf(consultationApi.history, { shopId });
    cache.setQueryData<History>(queryKey, history => history && withNewest(history, turn));
    void cache.invalidateQueries({ queryKey });
  }

  return { arriving, ask, stop: () => request.current?.abort() };
}

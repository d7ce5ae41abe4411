import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { keywordsApi, type Keyword } from '@shopbell/shared/api/keywords';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { endpointQuery } from '../api/useEndpoint';
import { useInstantSave } from '../api/useInstantSave';
import { useRefresh } from '../api/useRefresh';

/** Shows a change that the server has accepted, without waiting for the list to load again. */
function useListChange() {
  const cache = useQueryClient();
  const refresh = useRefresh();
  const { queryKey } = endpointQuery(keywordsApi.list, { shopId: useShop().id });
  return (change: (keywords: Keyword[]) => Keyword[]) => {
    cache.setQueryData(queryKey, page => page && { ...page, items: change(page.items) });
    void refresh(keywordsApi.list, keywordsApi.usage);
  };
}

const without = (keywords: Keyword[], id: string) => keywords.filter(each => each.id !== id);

export function useAddKeyword() {
  const changeList = useListChange();
  return useAction(keywordsApi.add, {
    doneMessage: useTranslation().t('keywords.add.done'),
    onSuccess: added => changeList(keywords => [...without(keywords, added.id), added]),
  });
}

export function useUpdateKeyword() {
  const changeList = useListChange();
  return useInstantSave(keywordsApi.update, saved =>
    changeList(keywords => keywords.map(each => (each.id === saved.id ? saved : each))),
  );
}

export function useRemoveKeyword(onRemoved: () => void) {
  const changeList = useListChange();
  return useAction(keywordsApi.remove, {
    doneMessage: useTranslation().t('keywords.remove.done'),
    onSuccess(_, { keywordId }) {
      onRemoved();
      changeList(keywords => without(keywords, keywordId));
    },
  });
}

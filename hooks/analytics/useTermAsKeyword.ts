import { useTranslation } from 'react-i18next';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { keywordsApi } from '@shopbell/shared/api/keywords';
import { useShop } from '../../contexts/ShopsContext';
import { useAction } from '../api/useAction';
import { useRefresh } from '../api/useRefresh';

export function useTermAsKeyword(text: string) {
  const { t } = useTranslation();
  const shopId = useShop().id;
  const refresh = useRefresh();
  const { run, busy } = useAction(keywordsApi.add, {
    // Awaited, so that the button stays busy until the term is marked.
    onSuccess: () => refresh(analyticsApi.searchTerms),
    refreshes: [keywordsApi.list, keywordsApi.usage],
    doneMessage: t('analytics.terms.added', { text }),
  });
  return { add: () => run({ shopId, text }), busy };
}

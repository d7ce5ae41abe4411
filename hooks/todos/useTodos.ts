import { useTranslation } from 'react-i18next';
import { todosApi } from '@shopbell/shared/api/todos';
import { useShop } from '../../contexts/ShopsContext';
import { toast } from '../../services/toast';
import { useAction } from '../api/useAction';
import { useEndpoint } from '../api/useEndpoint';
import { useFreshOnReturn } from '../api/useFreshOnReturn';
import { usePages } from '../api/usePages';
import { useRefresh } from '../api/useRefresh';

export const useTodoPlan = () =>
  useEndpoint(todosApi.plan, { shopId: useShop().id }, useFreshOnReturn());

export const useDoneTodos = () =>
  usePages(todosApi.list, { shopId: useShop().id, state: 'done' }, useFreshOnReturn());

function useReload() {
  const refresh = useRefresh();
  return () => refresh(todosApi.plan, todosApi.list);
}

export function useBuildTodos(onBuilt?: () => void) {
  const { t } = useTranslation();
  const reload = useReload();
  return useAction(todosApi.build, {
    async onSuccess({ added }) {
      await reload();
      toast.done(added > 0 ? t('todos.added', { count: added }) : t('todos.nothingNew'));
      onBuilt?.();
    },
  });
}

export function useMoveTodo() {
  const { t } = useTranslation();
  const reload = useReload();
  return useAction(todosApi.update, {
    async onSuccess({ state }) {
      await reload();
      toast.done(t(`todos.moved.${state}`));
    },
  });
}

export const useRemoveTodo = () =>
  useAction(todosApi.remove, {
    doneMessage: useTranslation().t('todos.deleted'),
    onSuccess: useReload(),
  });

import { useTranslation } from 'react-i18next';
import type { Todo } from '@shopbell/shared/api/todos';
import { BinButton } from '../../components/BinButton';
import { useOnline } from '../../hooks/api/useOnline';
import { useRemoveTodo } from '../../hooks/todos/useTodos';

export function DeleteTodoButton({ todo }: { todo: Todo }) {
  const { t } = useTranslation();
  const remove = useRemoveTodo();
  return (
    <BinButton
      tone="muted"
      label={`${t('common.delete')}: ${todo.title}`}
      disabled={!useOnline() || remove.busy}
      className="-my-2.5 -mr-3"
      title={t('todos.deleteQuestion')}
      message={todo.title}
      confirmLabel={t('common.delete')}
      onConfirm={() => remove.run({ todoId: todo.id })}
    />
  );
}

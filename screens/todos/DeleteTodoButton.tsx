import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Todo } from '@shopbell/shared/api/todos';
import { IconButton } from '../../components/IconButton';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useOnline } from '../../hooks/api/useOnline';
import { useRemoveTodo } from '../../hooks/todos/useTodos';

export function DeleteTodoButton({ todo }: { todo: Todo }) {
  const { t } = useTranslation();
  const remove = useRemoveTodo();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash2}
        tone="muted"
        label={`${t('common.delete')}: ${todo.title}`}
        disabled={!useOnline() || remove.busy}
        onPress={() => setAsking(true)}
        className="-my-2.5 -mr-3"
      />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('todos.deleteQuestion')}
        message={todo.title}
        confirmLabel={t('common.delete')}
        destructive
        onConfirm={() => remove.run({ todoId: todo.id })}
      />
    </>
  );
}

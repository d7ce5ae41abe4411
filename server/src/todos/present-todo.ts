import type { Todo } from '@shopbell/shared/api/todos';
import { figureText } from '@shopbell/shared/diagnosis/findings';
import type { TodoEntity } from './entities/todo.entity';

function resultOf({ state, finding, figureBefore }: TodoEntity): string | null {
  if (state !== 'done' || !finding) return null;
  return [figureBefore, finding.figure]
    .map(figure => figureText(finding.check, figure))
    .join(' → ');
}

export function presentTodo(todo: TodoEntity): Todo {
  const { id, shopId, title, detail, effect, effort, state, target, finding } = todo;
  return {
    id,
    shopId,
    title,
    detail,
    effect,
    effort,
    state,
    target,
    finding,
    result: resultOf(todo),
  };
}

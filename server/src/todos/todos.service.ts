import { Injectable } from '@nestjs/common';
import { commonErrors } from '@shopbell/shared/api/errors';
import type { Page } from '@shopbell/shared/api/page';
import type {
  NewTodoInput,
  Todo,
  TodoListQuery,
  TodoPlan,
  TodoState,
} from '@shopbell/shared/api/todos';
import { AppError } from '../common/app-error';
import { pageNewestFirst } from '../common/database/paging';
import { presentTodo } from './present-todo';
import { TodoStore } from './todo-store';

@Injectable()
export class TodosService {
  constructor(private readonly store: TodoStore) {}

  async plan(shopId: string): Promise<TodoPlan> {
    const live = await this.store.catchUp(shopId);
    const inState = (state: TodoState) => live.filter(todo => todo.state === state);
    return {
      unfinished: [...inState('doing'), ...inState('open')].map(presentTodo),
      doneCount: await this.store.rows().countBy({ shopId, state: 'done' }),
    };
  }

  async list(shopId: string, { state, ...paging }: TodoListQuery): Promise<Page<Todo>> {
    await this.store.catchUp(shopId);
    const todos = this.store.rows().createQueryBuilder('todo');
    const page = await pageNewestFirst(todos.where({ shopId, ...(state && { state }) }), paging);
    return { ...page, items: page.items.map(presentTodo) };
  }

  async add(shopId: string, input: NewTodoInput): Promise<Todo> {
    return presentTodo((await this.store.addOnce(shopId, input)).todo);
  }

  async move(id: string, state: TodoState): Promise<Todo> {
    await this.store.rows().update(id, { state });
    const todo = await this.store.rows().findOneBy({ id });
    if (!todo) throw new AppError(commonErrors.not_found);
    return presentTodo(todo);
  }

  async remove(id: string): Promise<void> {
    await this.store.rows().delete(id);
  }
}

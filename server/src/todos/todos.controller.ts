import { Controller, Param } from '@nestjs/common';
import {
  NewTodoInput,
  TodoChangesInput,
  TodoListQuery,
  todosApi,
} from '@shopbell/shared/api/todos';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { TodoEntity } from './entities/todo.entity';
import { TodoBuilder } from './todo-builder';
import { TodosService } from './todos.service';

@Controller()
export class TodosController {
  constructor(
    private readonly todos: TodosService,
    private readonly builder: TodoBuilder,
  ) {}

  @Serves(todosApi.plan, Access.shop('manage'))
  plan(@CalledBy() { shopId }: ShopCaller) {
    return this.todos.plan(shopId);
  }

  @Serves(todosApi.list, Access.shop('manage'))
  list(@CalledBy() { shopId }: ShopCaller, @Input() query: TodoListQuery) {
    return this.todos.list(shopId, query);
  }

  @Serves(todosApi.build, Access.shop('manage'), { rate: 'ai' })
  async build(@CalledBy() { shopId, language }: ShopCaller) {
    return { added: await this.builder.build(shopId, language) };
  }

  @Serves(todosApi.add, Access.shop('manage'))
  add(@CalledBy() { shopId }: ShopCaller, @Input() input: NewTodoInput) {
    return this.todos.add(shopId, input);
  }

  @Serves(todosApi.update, Access.shopOf(TodoEntity, 'manage'))
  update(@Param('todoId') todoId: string, @Input() { state }: TodoChangesInput) {
    return this.todos.move(todoId, state);
  }

  @Serves(todosApi.remove, Access.shopOf(TodoEntity, 'manage'))
  remove(@Param('todoId') todoId: string) {
    return this.todos.remove(todoId);
  }
}

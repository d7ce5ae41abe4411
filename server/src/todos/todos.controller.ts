import { Controller } from '@nestjs/common';
import { NewTodoInput, todosApi } from '@shopbell/shared/api/todos';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Route } from '../common/http/route';
import { TodosService } from './todos.service';

@Controller()
export class TodosController {
  constructor(private readonly todos: TodosService) {}

  @Route(todosApi.add, Access.shop('manage'))
  add(@CalledBy() { shopId }: ShopCaller, @Input() input: NewTodoInput) {
    return this.todos.add(shopId, input);
  }
}

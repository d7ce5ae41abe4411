import { Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { MAX_UNFINISHED_TODOS, todoErrors, type NewTodoInput } from '@shopbell/shared/api/todos';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { TodoEntity } from './entities/todo.entity';

@Injectable()
export class TodosService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  add(shopId: string, todo: NewTodoInput): Promise<TodoEntity> {
    return this.database.exclusively(`todos:${shopId}`, async () => {
      const unfinished = await this.rows().findBy({ shopId, state: Not('done') });
      const twin = unfinished.find(({ title }) => foldKeyword(title) === foldKeyword(todo.title));
      if (twin) return twin;
      if (unfinished.length >= MAX_UNFINISHED_TODOS) throw new AppError(todoErrors.too_many_todos);
      return this.rows().save({ ...todo, shopId, createdAt: this.clock.now() });
    });
  }

  private rows() {
    return this.database.repository(TodoEntity);
  }
}

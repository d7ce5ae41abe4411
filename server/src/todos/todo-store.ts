import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import { JsonContains, Not } from 'typeorm';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { MAX_UNFINISHED_TODOS, todoErrors, type NewTodoInput } from '@shopbell/shared/api/todos';
import { findingKey } from '@shopbell/shared/diagnosis/findings';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { FindingsService } from '../diagnosis/findings/findings.service';
import { TodoEntity } from './entities/todo.entity';

export type NewTodo = NewTodoInput & { finding?: Finding };

export const isAbout = ({ finding }: TodoEntity, other?: Finding): boolean =>
  !!finding && !!other && findingKey(finding) === findingKey(other);

const isUnfinished = ({ state }: TodoEntity) => state !== 'done';

const areTwins = (known: TodoEntity, { title, finding }: NewTodo) =>
  isAbout(known, finding) ||
  (isUnfinished(known) && foldKeyword(known.title) === foldKeyword(title));

/** Keeps a shop's to-dos free of twins and in step with its diagnosis. */
@Injectable()
export class TodoStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly findings: FindingsService,
  ) {}

  addOnce(shopId: string, wanted: NewTodo): Promise<{ todo: TodoEntity; isNew: boolean }> {
    return this.whileLocked(shopId, async live => {
      const twin = live.find(known => areTwins(known, wanted));
      if (twin) return { todo: twin, isNew: false };
      if (live.filter(isUnfinished).length >= MAX_UNFINISHED_TODOS) {
        throw new AppError(todoErrors.too_many_todos);
      }
      const figureBefore = wanted.finding?.figure;
      const todo = await this.rows().save({
        ...wanted,
        shopId,
        figureBefore,
        createdAt: this.clock.now(),
      });
      return { todo, isNew: true };
    });
  }

  /** Brings each figure up to date, and finishes what has been fixed since. Gives the live to-dos. */
  catchUp(shopId: string): Promise<TodoEntity[]> {
    return this.whileLocked(shopId, async live => {
      if (!live.some(({ finding }) => finding)) return live;
      const findings = await this.findings.all(shopId);
      for (const todo of live) {
        const finding = findings.find(each => isAbout(todo, each));
        if (!finding || isDeepStrictEqual(finding, todo.finding)) continue;
        // Only the change to fixed finishes it, so that a person can open it again.
        const justFixed = finding.fixed && !todo.finding?.fixed;
        await this.rows().update(todo.id, { finding, ...(justFixed && { state: 'done' }) });
      }
      return this.live(shopId);
    });
  }

  rows() {
    return this.database.repository(TodoEntity);
  }

  private whileLocked<Result>(shopId: string, work: (live: TodoEntity[]) => Promise<Result>) {
    return this.database.exclusively(`todos:${shopId}`, async () => work(await this.live(shopId)));
  }

  /** Those that are unfinished, or done but still waiting for their figure to come right. */
  private live(shopId: string): Promise<TodoEntity[]> {
    return this.rows().find({
      where: [
        { shopId, state: Not('done') },
        { shopId, finding: JsonContains({ fixed: false }) },
      ],
      order: { effect: 'DESC', effort: 'ASC', createdAt: 'ASC', title: 'ASC' },
    });
  }
}

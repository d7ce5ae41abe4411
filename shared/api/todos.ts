import { ChoiceField, Optional, TextField, WholeNumberField } from '../input/fields';
import type { Finding } from './diagnosis';
import { get, patch, post, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';
import type { Permission, ShopRights } from './shops';

export const MAX_UNFINISHED_TODOS = 50;
export const MAX_TODO_TITLE = 100;

const targetNeeds = {
  reviews: 'reviews',
  newPost: 'posts',
  menu: 'shopInfo.menu',
  analytics: 'analytics',
  simulation: 'analytics',
  ranks: 'analytics',
  mentions: 'analytics',
  basicInfo: 'manage',
  specialDays: 'manage',
  keywords: 'manage',
  surveys: 'manage',
  autopilot: 'manage',
} satisfies Record<string, Permission | 'manage'>;

/** A screen on which something can be put right. */
export type Target = keyof typeof targetNeeds;
export const targets = Object.keys(targetNeeds) as Target[];

export function mayOpen(target: Target, { canManage, permissions }: ShopRights): boolean {
  const need = targetNeeds[target];
  return need === 'manage' ? canManage : permissions.includes(need);
}

export const todoStates = ['open', 'doing', 'done'] as const;
export type TodoState = (typeof todoStates)[number];

/** Low, medium or high. */
export type Grade = 1 | 2 | 3;

export interface Todo {
  id: string;
  shopId: string;
  title: string;
  /** How to go about it. May be empty. */
  detail: string;
  effect: Grade;
  effort: Grade;
  state: TodoState;
  target: Target | null;
  /** What the diagnosis last said about it. Null for one that a person added. */
  finding: Finding | null;
  /** Once it is done, the finding's figure before and after, as `14 → 6`. */
  result: string | null;
}

export interface TodoPlan {
  /** Those under way first, then the most effect for the least effort. */
  unfinished: Todo[];
  doneCount: number;
}

const GradeField = () => WholeNumberField({ min: 1, max: 3 });

export class NewTodoInput {
  @TextField({ max: MAX_TODO_TITLE }) title!: string;
  @Optional() @TextField({ max: 400, mayBeEmpty: true }) detail?: string;
  @Optional() @GradeField() effect?: Grade;
  @Optional() @GradeField() effort?: Grade;
  @Optional() @ChoiceField(targets) target?: Target;
}

export class TodoChangesInput {
  @ChoiceField(todoStates) state!: TodoState;
}

export class TodoListQuery extends PageQuery {
  @Optional() @ChoiceField(todoStates) state?: TodoState;
}

export const todosApi = {
  plan: get('/shops/:shopId/todos/plan').returns<TodoPlan>(),
  list: get('/shops/:shopId/todos', TodoListQuery).returns<Page<Todo>>(),
  /** Has the AI write to-dos for the improvable items that have none. */
  build: post('/shops/:shopId/todos/build').returns<{ added: number }>(),
  /** Where an unfinished to-do has this title already, it answers that one and adds nothing. */
  add: post('/shops/:shopId/todos', NewTodoInput).creates<Todo>(),
  update: patch('/todos/:todoId', TodoChangesInput).returns<Todo>(),
  remove: remove('/todos/:todoId').returnsNothing(),
};

export const todoErrors = defineErrors({
  too_many_todos: {
    status: 422,
    ja: `未完了のやることは${MAX_UNFINISHED_TODOS}件までです。完了にするか削除してから追加してください。`,
    en: `A shop can have ${MAX_UNFINISHED_TODOS} unfinished to-dos. Finish or delete one first.`,
    es: `Un negocio puede tener ${MAX_UNFINISHED_TODOS} tareas sin terminar. Termina o elimina antes alguna.`,
  },
});

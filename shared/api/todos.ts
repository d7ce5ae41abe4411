import { ChoiceField, Optional, TextField, WholeNumberField } from '../input/fields';
import { post } from './endpoint';
import { defineErrors } from './errors';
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
}

const GradeField = () => WholeNumberField({ min: 1, max: 3 });

export class NewTodoInput {
  @TextField({ max: MAX_TODO_TITLE }) title!: string;
  @Optional() @TextField({ max: 400, mayBeEmpty: true }) detail?: string;
  @Optional() @GradeField() effect?: Grade;
  @Optional() @GradeField() effort?: Grade;
  @Optional() @ChoiceField(targets) target?: Target;
}

export const todosApi = {
  /** Where an unfinished to-do has this title already, it answers that one and adds nothing. */
  add: post('/shops/:shopId/todos', NewTodoInput).creates<Todo>(),
};

export const todoErrors = defineErrors({
  too_many_todos: {
    status: 422,
    ja: `未完了のやることは${MAX_UNFINISHED_TODOS}件までです。完了にするか削除してから追加してください。`,
    en: `A shop can have ${MAX_UNFINISHED_TODOS} unfinished to-dos. Finish or delete one first.`,
    es: `Un negocio puede tener ${MAX_UNFINISHED_TODOS} tareas sin terminar. Termina o elimina antes alguna.`,
  },
});

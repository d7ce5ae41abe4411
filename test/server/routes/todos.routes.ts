import { todosApi } from '@shopbell/shared/api/todos';

export const audiences = {
  managers: [
    'GET /shops/:shopId/todos',
    'GET /shops/:shopId/todos/plan',
    'POST /shops/:shopId/todos',
    'POST /shops/:shopId/todos/build',
    'PATCH /todos/:todoId',
    'DELETE /todos/:todoId',
  ],
};

export async function addSubjects({ owner, shopId }) {
  return { todoId: (await owner.call(todosApi.add, { shopId, title: 'Repaint the sign' })).id };
}

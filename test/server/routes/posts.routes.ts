import { postsApi } from '@shopbell/shared/api/posts';

export const audiences = {
  posts: [
    'GET /shops/:shopId/posts',
    'POST /shops/:shopId/posts',
    'POST /shops/:shopId/posts/refresh',
    'GET /posts/:postId',
    'PUT /posts/:postId',
    'DELETE /posts/:postId',
    'POST /posts/:postId/publish',
    'DELETE /posts/:postId/schedule',
    'POST /posts/draft',
    'POST /posts/image',
    'GET /illustrations/:illustrationId',
  ],
};

export async function addSubjects({ owner, shopId }) {
  const post = await owner.call(postsApi.create, { shopId, text: 'Open as usual.' });
  const illustration = await owner.call(postsApi.illustrate, { shopId });
  return { postId: post.id, illustrationId: illustration.id };
}

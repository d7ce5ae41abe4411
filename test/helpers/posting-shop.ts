import { plainPicture, uploadAs } from './pictures';

/** Midday in Tokyo, when notifications go out at once. */
export const NOON = Date.parse('2027-03-10T03:00:00Z');

export const afterNoon = (milliseconds = 0) => new Date(NOON + milliseconds).toISOString();

/** A new shop, with short ways to post and to see what became of its posts. */
export async function addPostingShop(api, options = {}) {
  const shop = await api.addShop({ language: 'en', ...options });
  const { owner, shopId } = shop;
  const items = async path => (await owner.send('GET', path)).body.items;
  const write = async (text, more = {}) =>
    (await owner.send('POST', `/shops/${shopId}/posts`, { text, ...more })).body.id;
  const publish = (postId, scheduledAt?) =>
    owner.send('POST', `/posts/${postId}/publish`, { scheduledAt });
  return {
    ...shop,
    write,
    publish,
    async post(text, more = {}) {
      const postId = await write(text, more);
      await publish(postId);
      await api.settle();
      return postId;
    },
    async addPhoto() {
      const file = await plainPicture().jpeg().toBuffer();
      return (await uploadAs(owner, `/shops/${shopId}/images`, file)).body;
    },
    posts: (filter = 'all') => items(`/shops/${shopId}/posts?filter=${filter}`),
    atGoogle: async () => (await api.readGoogle(shopId)).posts,
    notices: async () =>
      (await items('/notifications'))
        .map(({ kind }) => kind)
        .filter(kind => kind.startsWith('post_')),
  };
}

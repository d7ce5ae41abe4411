import { changesApi, listingApi } from '@shopbell/shared/api/listing';

/** A linked shop, with its calls bound to it. */
export async function addListedShop(api, options = {}) {
  const { shopId, owner } = await api.addShop({ displayLanguage: 'en', ...options });
  const call = (endpoint, args = {}) => owner.call(endpoint, { shopId, ...args });
  const changeGoogle = changes => api.changeGoogle(shopId, changes);
  return {
    shopId,
    call,
    attempt: (endpoint, args = {}) => owner.attempt(endpoint, { shopId, ...args }),
    google: () => api.readGoogle(shopId),
    changeGoogle,
    /** Changes Google and lets the server notice. */
    async follow(changes) {
      await changeGoogle(changes);
      await call(listingApi.refresh);
    },
    changes: async () => (await call(changesApi.list)).items,
  };
}

export const lostAnswer = { target: 'google', method: 'PATCH', afterEffect: true, times: 1 };

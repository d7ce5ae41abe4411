import { changesApi, listingApi } from '@shopbell/shared/api/listing';
import { menuApi } from '@shopbell/shared/api/menu';

export const audiences = {
  managers: [
    'GET /shops/:shopId/listing',
    'PATCH /shops/:shopId/listing',
    'GET /shops/:shopId/listing/address',
    'PUT /shops/:shopId/listing/address',
    'GET /shops/:shopId/listing/categories',
    'PUT /shops/:shopId/listing/category',
    'POST /shops/:shopId/listing/description-suggestion',
    'PUT /shops/:shopId/special-days',
    'POST /shops/:shopId/special-days/clear',
    'GET /shops/:shopId/changes',
    'POST /changes/:changeId/revert',
    'POST /changes/:changeId/accept',
  ],
  'shopInfo.menu': [
    'POST /shops/:shopId/listing/refresh',
    'GET /shops/:shopId/menu',
    'GET /shops/:shopId/menu/status',
    'POST /shops/:shopId/menu',
    'POST /shops/:shopId/menu/bulk',
    'POST /shops/:shopId/menu/approve',
    'PUT /menu-items/:menuItemId',
    'DELETE /menu-items/:menuItemId',
  ],
};

export async function addSubjects({ owner, shopId }) {
  await owner.call(listingApi.approve, { shopId, website: 'suzuya.example' });
  const [change] = (await owner.call(changesApi.list, { shopId })).items;
  const item = await owner.call(menuApi.add, { shopId, name: 'Ramen', price: 900 });
  return { changeId: change.id, menuItemId: item.id };
}

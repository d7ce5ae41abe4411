import type { Shop, ShopRights } from '@shopbell/shared/api/shops';
import type { ShopEntity } from './entities/shop.entity';

export function presentShop(shop: ShopEntity, { permissions, canManage }: ShopRights): Shop {
  const { ratingGoalTenths, firstLinkedAt, createdAt, ...fields } = shop;
  return {
    ...fields,
    ratingGoal: ratingGoalTenths === null ? null : ratingGoalTenths / 10,
    firstLinkedAt: firstLinkedAt?.toISOString() ?? null,
    createdAt: createdAt.toISOString(),
    permissions,
    canManage,
  };
}

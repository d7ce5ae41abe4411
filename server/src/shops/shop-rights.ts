import { permissions, type Permission, type ShopRights } from '@shopbell/shared/api/shops';

export const fullRights: ShopRights = { permissions: [...permissions], canManage: true };

export const staffRights = (granted: Permission[] = []): ShopRights => ({
  permissions: granted,
  canManage: false,
});

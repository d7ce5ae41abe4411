import type { MenuItem } from '@shopbell/shared/api/menu';
import type { MenuEntry } from '../../integrations/google/menu-entries';
import type { MenuItemEntity } from '../entities/menu-item.entity';

export const isSameEntry = (one: MenuEntry | null, other: MenuEntry): boolean =>
  one?.name === other.name &&
  one.description === other.description &&
  one.price === other.price &&
  one.currency === other.currency;

export function stateOf(item: MenuItemEntity): MenuItem['state'] {
  if (!item.onGoogle) return 'new';
  return isSameEntry(item.onGoogle, item) ? 'fixed' : 'edited';
}

/** Whether the item holds a change that Google does not have yet. */
export const isWaiting = (item: MenuItemEntity): boolean =>
  item.removed || stateOf(item) !== 'fixed';

// The surest first. The first also finds a write that got through although its answer was lost.
const likenesses: ((item: MenuItemEntity, entry: MenuEntry) => boolean)[] = [
  (item, entry) => !item.removed && isSameEntry(item, entry),
  (item, entry) => isSameEntry(item.onGoogle, entry),
  (item, entry) => item.onGoogle?.name === entry.name,
  (item, entry) => !item.removed && item.name === entry.name,
];

/** Each item's place among Google's entries. No two items share one, even if they share a name. */
export function pairUp(items: MenuItemEntity[], entries: MenuEntry[]): Map<MenuItemEntity, number> {
  const places = new Map<MenuItemEntity, number>();
  const taken = new Set<number>();
  for (const isLike of likenesses) {
    for (const item of items.filter(each => !places.has(each))) {
      const place = entries.findIndex((entry, at) => !taken.has(at) && isLike(item, entry));
      if (place < 0) continue;
      places.set(item, place);
      taken.add(place);
    }
  }
  return places;
}

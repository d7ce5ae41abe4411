import { NestedListField, Optional, TextField, Tidy } from '../input/fields';
import { tidyLine } from '../listing/tidy';
import { parseMoney, TypedNumberField, type MoneyRules } from '../numbers/typed-amounts';
import type { Parsed } from '../numbers/typed-number';
import { get, post, put, remove } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';

export const MAX_MENU_ITEMS = 500;
export const MAX_PRICE = 10_000_000;

/** What Google lets a shop have: a food menu, a list of services, or neither. */
export type MenuKind = 'food' | 'services' | 'none';

export interface MenuItem {
  id: string;
  shopId: string;
  name: string;
  /** In minor units. */
  price: number;
  currency: string;
  description: string | null;
  /** `new` and `edited` wait for approval. `fixed` is on Google just as it is here. */
  state: 'new' | 'edited' | 'fixed';
}

export interface MenuStatus {
  /** Google allows this shop no menu. */
  keptInApp: boolean;
  /** The changes that wait for approval. */
  waiting: { added: number; edited: number; removed: number };
}

export class MenuItemInput {
  @Tidy(tidyLine) @TextField({ max: 100 }) name!: string;
  /** A number of minor units, or text as typed, which `parsePrice` reads. */
  @TypedNumberField() price!: number | string;
  @Optional() @TextField({ max: 1000, mayBeEmpty: true }) description?: string;
}

export class MenuItemsInput {
  @NestedListField(MenuItemInput, { most: MAX_MENU_ITEMS }) items!: MenuItemInput[];
}

export type PriceLocale = Omit<MoneyRules, 'max'>;

export const parsePrice = (typed: number | string, locale: PriceLocale): Parsed =>
  parseMoney(typed, { ...locale, max: MAX_PRICE });

export const menuApi = {
  /** In the order of adding. */
  list: get('/shops/:shopId/menu', PageQuery).returns<Page<MenuItem>>(),
  status: get('/shops/:shopId/menu/status').returns<MenuStatus>(),
  add: post('/shops/:shopId/menu', MenuItemInput).creates<MenuItem>(),
  /** Adds all of the items or none. */
  addMany: post('/shops/:shopId/menu/bulk', MenuItemsInput).creates<{ items: MenuItem[] }>(),
  update: put('/menu-items/:menuItemId', MenuItemInput).returns<MenuItem>(),
  remove: remove('/menu-items/:menuItemId').returnsNothing(),
  approve: post('/shops/:shopId/menu/approve').returns<MenuStatus>(),
};

export const menuErrors = defineErrors({
  menu_full: {
    status: 422,
    ja: `メニューは${MAX_MENU_ITEMS}件までです。不要なものを削除してください。`,
    en: `A menu can have ${MAX_MENU_ITEMS} items. Delete some first.`,
    es: `Una carta puede tener ${MAX_MENU_ITEMS} artículos. Elimina antes alguno.`,
  },
  menu_not_allowed: {
    status: 409,
    ja: 'このお店はGoogleにメニューを掲載できないため、アプリ内にのみ保存されます。',
    en: 'Google offers no menu for this shop, so it stays in the app.',
    es: 'Google no ofrece carta para este negocio, así que se queda en la aplicación.',
  },
});

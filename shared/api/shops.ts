import {
  ChoiceField,
  CurrencyField,
  LanguageField,
  Optional,
  TextField,
  TimeZoneField,
} from '../input/fields';
import type { TextLanguage } from '../languages';
import { get, patch, post } from './endpoint';
import { PageQuery, type Page } from './page';

export const industries = [
  'restaurant',
  'izakaya',
  'cafe',
  'hair',
  'nails',
  'massage',
  'clinic',
  'retail',
  'lodging',
  'fitness',
  'other',
] as const;
export type Industry = (typeof industries)[number];

export const keywordLevels = ['low', 'medium', 'high'] as const;
export type KeywordLevel = (typeof keywordLevels)[number];

export const permissions = ['reviews', 'posts', 'shopInfo.menu', 'analytics'] as const;
export type Permission = (typeof permissions)[number];

export type LinkState = 'unlinked' | 'linked' | 'broken' | 'stalled';

/** What the caller may do in one shop. */
export interface ShopRights {
  permissions: Permission[];
  /** True for the owner and for an agency's proxy, who also hold every permission. */
  canManage: boolean;
}

export interface Shop extends ShopRights {
  id: string;
  name: string;
  industry: Industry;
  ownerId: string | null;
  agencyId: string | null;
  language: TextLanguage;
  timeZone: string;
  currency: string;
  keywordLevel: KeywordLevel;
  ratingGoal: number | null;
  linkState: LinkState;
  gbpLocationId: string | null;
  /** The shop's reviews on Google. */
  reviewsUrl: string | null;
  firstLinkedAt: string | null;
  setupComplete: boolean;
  createdAt: string;
}

const ShopName = () => TextField({ max: 100 });

class ShopLocaleInput {
  @Optional() @LanguageField() language?: TextLanguage;
  @Optional() @TimeZoneField() timeZone?: string;
  @Optional() @CurrencyField() currency?: string;
}

export class NewShopInput extends ShopLocaleInput {
  @ShopName() name!: string;
  @ChoiceField(industries) industry!: Industry;
}

export class ShopChangesInput extends ShopLocaleInput {
  @Optional() @ShopName() name?: string;
  @Optional() @ChoiceField(industries) industry?: Industry;
  @Optional() @ChoiceField(keywordLevels) keywordLevel?: KeywordLevel;
}

export const shopsApi = {
  list: get('/shops', PageQuery).returns<Page<Shop>>(),
  create: post('/shops', NewShopInput).creates<Shop>(),
  read: get('/shops/:shopId').returns<Shop>(),
  update: patch('/shops/:shopId', ShopChangesInput).returns<Shop>(),
  completeSetup: post('/shops/:shopId/setup/complete').returns<Shop>(),
  /** For the pickers: a phone's JavaScript engine cannot list these itself. */
  localeChoices: get('/locale-choices').returns<{
    timeZones: { code: string; name: string }[];
    currencies: { code: string; name: string }[];
  }>(),
};

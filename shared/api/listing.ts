import { ArrayNotEmpty, IsISO8601, isURL, Matches } from 'class-validator';
import {
  ChoiceField,
  field,
  FlagField,
  NestedListField,
  Optional,
  Rule,
  TextField,
  TextListField,
  Tidy,
} from '../input/fields';
import { problems } from '../input/problems';
import {
  hasOverlap,
  fitsSpecialDay,
  weekdays,
  type Period,
  type WeeklyPeriod,
} from '../listing/hours';
import { listingProblems } from '../listing/problems';
import { tidyLine, tidyParagraphs, tidyPhone, tidyPostalCode, tidyWebsite } from '../listing/tidy';
import {
  openStatuses,
  type ListingField,
  type ListingValues,
  type OpenStatus,
} from '../listing/values';
import type { Day } from '../numbers/calendar';
import { get, patch, post, put } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';

export const MAX_DESCRIPTION_LENGTH = 750;
export const MAX_PERIODS_A_DAY = 4;

/** Approved as one value each. The address and the category have routes of their own. */
export const simpleFields = [
  'description',
  'hours',
  'phone',
  'website',
  'name',
  'openStatus',
] as const;
export type SimpleField = (typeof simpleFields)[number];

export const editableFields = [...simpleFields, 'address', 'category'] as const;
export type EditableField = (typeof editableFields)[number];

/** One of Google's business categories. */
export interface Category {
  id: string;
  name: string;
}

/** `changed` by Google and not yet decided on; `inReview` at Google; `fixed` if right there. */
export type FieldCheck = 'missing' | 'short' | 'changed' | 'inReview' | 'fixed';

export interface Listing {
  /** Special days that are over are left out. */
  values: ListingValues;
  checks: Record<EditableField, FieldCheck>;
  /** How many of Google's changes wait for a decision. */
  alerts: number;
  /** In the shop's zone. */
  today: Day;
}

export interface FieldChange {
  id: string;
  shopId: string;
  field: ListingField;
  /** Both values are as `asText` gives them. */
  oldValue: string;
  newValue: string;
  source: 'platform' | 'app';
  state: 'pending' | 'accepted' | 'reverted';
  /** The field changed again before anyone decided, so there is nothing left to decide. */
  outdated: boolean;
  createdAt: string;
}

const TimeOfDay = () => Matches(/^([01]\d|2[0-3]):[0-5]\d$/, { context: listingProblems.notATime });

const CalendarDay = () =>
  field(
    Matches(/^\d{4}-\d\d-\d\d$/, { context: listingProblems.notADate }),
    IsISO8601({ strict: true }, { context: listingProblems.notADate }),
  );

class PeriodInput {
  @TimeOfDay() open!: string;
  @TimeOfDay() close!: string;
}

class WeeklyPeriodInput extends PeriodInput {
  @ChoiceField(weekdays) weekday!: number;
}

const hasTimes = ({ open, close }: Period) =>
  [open, close].every(time => typeof time === 'string' && time !== '');

// A list is checked before its items, which report their own missing times.
const WithoutOverlap = () =>
  Rule(
    'withoutOverlap',
    (periods: Period[]) =>
      !hasOverlap(periods.filter(hasTimes).map(period => ({ weekday: 1, ...period }))),
    listingProblems.overlap,
  );

const SpecialPeriods = () =>
  field(
    NestedListField(PeriodInput, { most: MAX_PERIODS_A_DAY }),
    WithoutOverlap(),
    Rule(
      'fitsSpecialDay',
      (periods: Period[]) => periods.filter(hasTimes).every(fitsSpecialDay),
      listingProblems.specialTooLong,
    ),
  );

const WeekPeriods = () =>
  field(
    NestedListField(WeeklyPeriodInput, { most: weekdays.length * MAX_PERIODS_A_DAY }),
    ArrayNotEmpty({ context: listingProblems.noHours }),
    WithoutOverlap(),
  );

const Description = () =>
  field(
    Tidy(tidyParagraphs),
    TextField({ max: MAX_DESCRIPTION_LENGTH }),
    Rule(
      'withoutLink',
      (text: string) => !/https?:\/\/|\bwww\.\w/i.test(text.normalize('NFKC')),
      listingProblems.hasLink,
    ),
  );

const Website = () =>
  field(
    Tidy(tidyWebsite),
    TextField({ max: 2000, mayBeEmpty: true }),
    Rule(
      'website',
      (text: string) =>
        text === '' || isURL(text, { protocols: ['http', 'https'], disallow_auth: true }),
      listingProblems.notAWebsite,
    ),
  );

/** Carries exactly one field: the one that is approved. */
export class ApprovalInput {
  @Optional() @Description() description?: string;
  @Optional() @WeekPeriods() hours?: WeeklyPeriod[];
  @Optional() @Tidy(tidyPhone) @TextField({ max: 40 }) phone?: string;
  @Optional() @Website() website?: string;
  @Optional() @Tidy(tidyLine) @TextField({ max: 100 }) name?: string;
  @Optional() @ChoiceField(openStatuses) openStatus?: OpenStatus;
}

const AddressPart = (tidy = tidyLine) =>
  field(Tidy(tidy), TextField({ max: 80, mayBeEmpty: true }));

const AddressLines = () =>
  field(
    TextListField({ most: 5, max: 80 }, tidyLine),
    ArrayNotEmpty({ context: problems.required }),
  );

/** Google decides which parts a country needs, and does not let the country change. */
export class PostalAddress {
  @AddressLines() addressLines!: string[];
  @AddressPart() sublocality!: string;
  @AddressPart() locality!: string;
  @AddressPart() administrativeArea!: string;
  @AddressPart(tidyPostalCode) postalCode!: string;
}

export class CategoryQuery {
  @TextField({ max: 100 }) search!: string;
}

export class CategoryInput {
  @TextField({ max: 200 }) categoryId!: string;
}

export class DayInput {
  @CalendarDay() date!: Day;
}

export class SpecialDayInput extends DayInput {
  @FlagField() closed!: boolean;
  @Optional() @SpecialPeriods() periods?: Period[];
}

export const listingApi = {
  read: get('/shops/:shopId/listing').returns<Listing>(),
  /** Reads the listing and the menu from Google now. */
  refresh: post('/shops/:shopId/listing/refresh').returnsNothing(),
  approve: patch('/shops/:shopId/listing', ApprovalInput).returns<Listing>(),
  /** In its parts, as Google has it now. */
  readAddress: get('/shops/:shopId/listing/address').returns<PostalAddress>(),
  approveAddress: put('/shops/:shopId/listing/address', PostalAddress).returns<Listing>(),
  /** Those of the shop's country whose name, in the caller's language, starts with the search. */
  findCategories: get('/shops/:shopId/listing/categories', CategoryQuery).returns<{
    items: Category[];
  }>(),
  approveCategory: put('/shops/:shopId/listing/category', CategoryInput).returns<Listing>(),
  suggestDescription: post('/shops/:shopId/listing/description-suggestion').returns<{
    text: string;
  }>(),
  setSpecialDay: put('/shops/:shopId/special-days', SpecialDayInput).returns<Listing>(),
  clearSpecialDay: post('/shops/:shopId/special-days/clear', DayInput).returns<Listing>(),
};

export const changesApi = {
  list: get('/shops/:shopId/changes', PageQuery).returns<Page<FieldChange>>(),
  revert: post('/changes/:changeId/revert').returns<FieldChange>(),
  accept: post('/changes/:changeId/accept').returns<FieldChange>(),
};

export const listingErrors = defineErrors({
  one_field_only: {
    status: 422,
    ja: '項目は1つずつ承認してください。',
    en: 'Approve one field at a time.',
    es: 'Aprueba los campos de uno en uno.',
  },
  no_storefront: {
    status: 409,
    ja: 'このお店はGoogleに住所なしで登録されています。住所はビジネスプロフィールから追加してください。',
    en: 'Google lists this shop without an address. Add one in your Business Profile.',
    es: 'Google muestra este negocio sin dirección. Añádela en tu Perfil de Empresa.',
  },
  listing_busy: {
    status: 409,
    ja: '別の変更をGoogleに送信中です。少し待ってから、もう一度お試しください。',
    en: 'Another change is on its way to Google. Try again in a moment.',
    es: 'Hay otro cambio de camino a Google. Vuelve a intentarlo en un momento.',
  },
  change_outdated: {
    status: 409,
    ja: 'この項目はその後さらに変更されたため、何も更新しませんでした。最新の内容をご確認ください。',
    en: 'This has changed again since, so nothing was sent. Check the latest value.',
    es: 'Este dato ha vuelto a cambiar, así que no se ha enviado nada. Revisa el valor más reciente.',
  },
  change_decided: {
    status: 409,
    ja: 'この変更はすでに対応済みです。',
    en: 'This change has already been dealt with.',
    es: 'Este cambio ya está resuelto.',
  },
});

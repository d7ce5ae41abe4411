import { countBytes } from '../text';
import type { SpecialDay, WeeklyPeriod } from './hours';

export const openStatuses = ['open', 'closedTemporarily', 'closedPermanently'] as const;
export type OpenStatus = (typeof openStatuses)[number];

/** What a shop's listing on Google says. What is not filled in is empty. */
export interface ListingValues {
  name: string;
  address: string;
  category: string;
  openStatus: OpenStatus;
  description: string;
  phone: string;
  website: string;
  hours: WeeklyPeriod[];
  specialDays: SpecialDay[];
}

export type ListingField = keyof ListingValues;

/** About 50 Japanese characters or 25 English words. */
const SHORT_DESCRIPTION_BYTES = 150;

export const isShortDescription = (description: string): boolean =>
  countBytes(description) < SHORT_DESCRIPTION_BYTES;

/** A change holds its values as text, and so hours as JSON. */
export const asText = (value: ListingValues[ListingField]): string =>
  typeof value === 'string' ? value : JSON.stringify(value);

export const fromText = <Field extends ListingField>(field: Field, text: string) =>
  (field === 'hours' || field === 'specialDays' ? JSON.parse(text) : text) as ListingValues[Field];

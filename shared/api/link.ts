import { Optional, TextField } from '../input/fields';
import { get, post } from './endpoint';
import type { Page } from './page';
import type { Shop } from './shops';

export const linkFailures = ['denied', 'expired', 'failed'] as const;
export type LinkFailure = (typeof linkFailures)[number];

/** The query with which the browser comes back to the app: a one-time ticket, or why there is none. */
export interface LinkReturn {
  shopId?: string;
  ticket?: string;
  failure?: LinkFailure;
}

export interface GoogleLocation {
  id: string;
  title: string;
  address: string;
  /** Google serves reviews only for a verified location. */
  verified: boolean;
  /** Another shop holds this location's link, and would lose it. */
  linkedElsewhere: boolean;
}

export class ConsentAnswerQuery {
  @Optional() @TextField({ max: 2000, mayBeEmpty: true }) state?: string;
  @Optional() @TextField({ max: 2000, mayBeEmpty: true }) code?: string;
  @Optional() @TextField({ max: 2000, mayBeEmpty: true }) error?: string;
}

class TicketInput {
  @TextField({ max: 200 }) ticket!: string;
}

export class LocationSearchInput extends TicketInput {
  @Optional() @TextField({ max: 100, mayBeEmpty: true }) search?: string;
}

export class LocationChoiceInput extends TicketInput {
  @TextField({ max: 100 }) locationId!: string;
}

export const linkApi = {
  start: post('/shops/:shopId/link/start').returns<{ url: string }>(),
  callback: get('/link/callback', ConsentAnswerQuery).returns<{ url: string }>(),
  locations: post('/shops/:shopId/link/locations', LocationSearchInput).returns<
    Page<GoogleLocation>
  >(),
  complete: post('/shops/:shopId/link', LocationChoiceInput).returns<Shop>(),
};

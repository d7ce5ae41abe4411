import { Optional, TextField } from '../input/fields';
import { get, post, remove } from './endpoint';
import { defineErrors } from './errors';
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
  unlink: remove('/shops/:shopId/link').returns<Shop>(),
};

export const linkErrors = defineErrors({
  link_expired: {
    status: 409,
    ja: 'Googleとの連携手続きの有効期限が切れました。もう一度連携してください。',
    en: 'This attempt to connect has expired. Please connect to Google again.',
    es: 'Este intento de conexión ha caducado. Vuelve a conectar con Google.',
  },
  location_unknown: {
    status: 422,
    ja: 'このGoogleアカウントでは、その店舗を管理していません。',
    en: 'This Google account does not manage that location.',
    es: 'Esta cuenta de Google no gestiona esa ubicación.',
  },
  location_unverified: {
    status: 422,
    ja: 'この店舗はGoogleでのオーナー確認が済んでいません。確認を終えてから連携してください。',
    en: 'Google has not verified this location yet. Verify it on Google, then connect again.',
    es: 'Google aún no ha verificado esta ubicación. Verifícala en Google y vuelve a conectar.',
  },
  location_differs: {
    status: 409,
    ja: '再連携できるのは、以前と同じ店舗だけです。別の店舗は、新しいお店として追加してください。',
    en: 'This shop can only reconnect to its own location. Add a new shop for another one.',
    es: 'Este negocio solo puede reconectarse con su propia ubicación. Para otra, añade un negocio nuevo.',
  },
  location_taken: {
    status: 409,
    ja: 'この店舗は別のお店と連携済みです。引き継げるのは、Google上のオーナーだけです。',
    en: 'Another shop is connected to this location. Only its owner on Google can take it over.',
    es: 'Otro negocio está conectado a esta ubicación. Solo su propietario en Google puede reclamarla.',
  },
});

/** Any call that reaches Google can end in one of these. */
export const googleErrors = defineErrors({
  link_broken: {
    status: 409,
    ja: 'Googleとの連携が切れています。再連携してから、もう一度お試しください。',
    en: 'Shopbell has no access to this shop on Google. Reconnect it, then try again.',
    es: 'Shopbell no tiene acceso a este negocio en Google. Reconéctalo y vuelve a intentarlo.',
  },
  google_refused: {
    status: 502,
    ja: 'Googleに受け付けられませんでした。内容をご確認ください。',
    en: 'Google did not accept this. Please check it.',
    es: 'Google no lo ha aceptado. Revísalo.',
  },
  google_not_found: {
    status: 502,
    ja: 'Google上で見つかりませんでした。削除された可能性があります。',
    en: 'Google could not find this. It may have been removed.',
    es: 'Google no lo encuentra. Puede que se haya eliminado.',
  },
  google_unavailable: {
    status: 502,
    ja: 'Googleから応答がありません。少し待ってから、もう一度お試しください。',
    en: 'Google is not answering. Please try again in a moment.',
    es: 'Google no responde. Vuelve a intentarlo en un momento.',
  },
  google_not_configured: {
    status: 503,
    ja: 'このサーバーではGoogle連携の設定が完了していません。運営者にお問い合わせください。',
    en: 'Access to Google is not set up on this server. Please contact its operator.',
    es: 'El acceso a Google no está configurado en este servidor. Contacta con quien lo administra.',
  },
});

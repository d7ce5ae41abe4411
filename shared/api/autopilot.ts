import { FlagField, Optional, WholeNumberField } from '../input/fields';
import { get, patch } from './endpoint';
import { defineErrors } from './errors';
import { PageQuery, type Page } from './page';
import type { FlagReason, Review } from './reviews';
import type { LinkState } from './shops';

export const BACKFILL_PER_DAY = 10;

export interface Autopilot {
  shopId: string;
  enabled: boolean;
  /** 1 is "all reviews", which still leaves out 1 star. */
  minStars: number;
  backfill: boolean;
  /** Who last turned automatic replies on, and when. */
  agreedByUserId: string | null;
  agreedAt: string | null;
  postAuto: boolean;
  /** It takes effect only while `approveConfirmedAt` is set. */
  postAutoApprove: boolean;
  approveConfirmedAt: string | null;
}

export class AutopilotChangesInput {
  @Optional() @FlagField() enabled?: boolean;
  @Optional() @WholeNumberField({ min: 1, max: 5 }) minStars?: number;
  @Optional() @FlagField() backfill?: boolean;
  @Optional() @FlagField() postAuto?: boolean;
  @Optional() @FlagField() postAutoApprove?: boolean;
  /** The person has just agreed that text may be published without being read first. */
  @Optional() @FlagField() confirmed?: boolean;
}

/** Why autopilot has not answered a review. */
export type HoldReason =
  | FlagReason
  | 'unsure'
  | 'edited'
  | 'repetitive'
  | 'failed_checks'
  | 'answered_before'
  | 'ai_unavailable'
  | 'send_failed';

export type PauseReason = Exclude<LinkState, 'linked'> | 'ai_unavailable';

type AboutReview = Pick<Review, 'author' | 'stars'> & { reviewId: string };

export interface HeldReview extends AboutReview {
  reason: HoldReason;
}

export interface AutopilotStatus {
  state: 'off' | 'running' | 'paused';
  pauseReason: PauseReason | null;
  /** In the shop's day, backfill included. */
  sentToday: number;
  backfillSentToday: number;
  /** Older reviews that backfill would still look at. */
  backfillRemaining: number;
  heldCount: number;
  /** The newest few. */
  held: HeldReview[];
}

export interface AutopilotReply extends AboutReview {
  id: string;
  /** When it was sent. */
  createdAt: string;
  text: string;
  reviewText: string;
  isBackfill: boolean;
  /** What has become of it since. */
  fate: 'published' | 'edited' | 'removed' | 'rejected';
}

export const autopilotApi = {
  read: get('/shops/:shopId/autopilot').returns<Autopilot>(),
  update: patch('/shops/:shopId/autopilot', AutopilotChangesInput).returns<Autopilot>(),
  status: get('/shops/:shopId/autopilot/status').returns<AutopilotStatus>(),
  history: get('/shops/:shopId/autopilot/history', PageQuery).returns<Page<AutopilotReply>>(),
};

export const autopilotErrors = defineErrors({
  consent_required: {
    status: 422,
    ja: '確認なしで公開する設定をオンにするには、同意が必要です。',
    en: 'Please confirm that Shopbell may publish without asking you first.',
    es: 'Confirma que Shopbell puede publicar sin consultarte antes.',
  },
});

import { perLocation } from './directory';

/** A review as the stand-in's controls give it. Fields that are left out stay as they were. */
export interface ReviewChange {
  externalId: string;
  stars?: number;
  comment?: string | null;
  /** Null or empty for an anonymous reviewer. */
  author?: string | null;
  createdAt?: string | Date;
  reply?: string | null;
  repliedAt?: string | Date;
  /** `pending`, `approved` or `rejected`. It holds for later replies too. */
  replyModeration?: string | null;
  replyViolation?: string;
  /** What Google mixes into the comment, and into the reply, as its own translation. */
  translation?: string | null;
  replyTranslation?: string | null;
  /** Left out of every page but the first. */
  skipped?: boolean;
  deleted?: boolean;
}

export interface FakeReview extends ReviewChange {
  stars: number;
  createdAt: Date;
  repliedAt: Date;
  updatedAt: Date;
}

export interface ReviewQuirks {
  translationForm: 'translationFirst' | 'originalFirst' | 'translationOnly';
  replyMovesUpdateTime: boolean;
}

const DEFAULTS = { stars: 5, author: 'Alex' };

/** One location's reviews. */
class ReviewBook {
  readonly quirks: ReviewQuirks = {
    translationForm: 'translationFirst',
    replyMovesUpdateTime: true,
  };
  readonly replyWrites: { externalId: string; comment: string }[] = [];

  private readonly reviews = new Map<string, FakeReview>();
  private listed?: FakeReview[];
  private lastUpdate = 0;

  /** The last changed first. */
  list(): FakeReview[] {
    return (this.listed ??= [...this.reviews.values()]
      .filter(review => !review.deleted)
      .sort((a, b) => b.updatedAt.getTime() - a.updatedAt.getTime()));
  }

  find(externalId: string): FakeReview | undefined {
    const review = this.reviews.get(externalId);
    return review?.deleted ? undefined : review;
  }

  /** A review that has stood untouched since it was written. */
  addPast(change: ReviewChange, writtenAt: Date): void {
    const createdAt = new Date(change.createdAt ?? writtenAt);
    const repliedAt = new Date(change.repliedAt ?? createdAt);
    this.store({ ...DEFAULTS, ...change, createdAt, repliedAt, updatedAt: createdAt });
  }

  change(change: ReviewChange, now: Date): FakeReview {
    const before = this.reviews.get(change.externalId);
    const isOnlyReply = Object.keys(change).every(field => /^(externalId|repl)/.test(field));
    const staysPut = before && isOnlyReply && !this.quirks.replyMovesUpdateTime;
    return this.store({
      ...DEFAULTS,
      ...before,
      ...change,
      createdAt: new Date(change.createdAt ?? before?.createdAt ?? now),
      repliedAt: new Date(change.repliedAt ?? (before && !change.reply ? before.repliedAt : now)),
      // The clock may stand still or have gone back, and the change must still sort first.
      updatedAt: staysPut
        ? before.updatedAt
        : new Date(Math.max(now.getTime(), this.lastUpdate + 1)),
    });
  }

  private store(review: FakeReview): FakeReview {
    this.reviews.set(review.externalId, review);
    this.lastUpdate = Math.max(this.lastUpdate, review.updatedAt.getTime());
    this.listed = undefined;
    return review;
  }
}

export const reviewsOf = perLocation(() => new ReviewBook());

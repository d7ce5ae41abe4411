import { Injectable } from '@nestjs/common';
import type { LocationAccess } from '../../integrations/google/google-access';
import type { GoogleReview } from '../../integrations/google/google-review';
import { GoogleReviews, type GoogleReviewPage } from '../../integrations/google/google-reviews';
import { contradictsUs, differs } from './review-changes';
import { ReviewMirror, type ReviewAtGoogle } from './review-mirror';

/** A page, set against our copy. Its unchanged reviews are in none of the three lists. */
export interface ComparedPage extends GoogleReviewPage {
  shopId: string;
  reading: number;
  added: GoogleReview[];
  changed: GoogleReview[];
  doubted: GoogleReview[];
}

/** Reads reviews from Google into our copy. */
@Injectable()
export class ReviewReader {
  constructor(
    private readonly google: GoogleReviews,
    private readonly mirror: ReviewMirror,
  ) {}

  /** Locks and writes no review, which is all that an unchanged page needs. */
  async comparePage(
    access: LocationAccess,
    shopId: string,
    pageToken?: string | null,
  ): Promise<ComparedPage> {
    const reading = await this.mirror.nextReading();
    const listed = await this.google.listPage(access, pageToken);
    const copies = await this.mirror.copiesOf(shopId, listed.reviews);
    const page: ComparedPage = { ...listed, shopId, reading, added: [], changed: [], doubted: [] };
    for (const review of listed.reviews) {
      const stored = copies.get(review.externalId);
      if (!stored) page.added.push(review);
      else if (contradictsUs(stored, review)) page.doubted.push(review);
      else if (differs(stored, review)) page.changed.push(review);
    }
    return page;
  }

  async storePage(
    access: LocationAccess,
    { shopId, reading, added, changed, doubted }: ComparedPage,
  ): Promise<void> {
    const news = [...added, ...changed];
    if (news.length > 0) await this.mirror.store(shopId, news, reading);
    for (const { externalId } of doubted) await this.readOne(access, { shopId, externalId });
  }

  /** The review as Google holds it now, or null once it has been deleted. */
  async readOne(access: LocationAccess, review: ReviewAtGoogle): Promise<GoogleReview | null> {
    const reading = await this.mirror.nextReading();
    const found = await this.google.get(access, review.externalId);
    if (found) await this.mirror.store(review.shopId, [found], reading);
    else await this.mirror.markDeleted(review, reading);
    return found;
  }
}

import { Injectable } from '@nestjs/common';
import { v4LocationUrl } from './addresses';
import type { LocationAccess } from './google-access';
import { GoogleError, isGoogleProblem } from './google-error';
import {
  readReply,
  readReview,
  type GoogleReply,
  type GoogleReview,
  type WireReply,
  type WireReview,
} from './google-review';
import { GoogleTransport } from './google-transport';

export interface GoogleReviewPage {
  reviews: GoogleReview[];
  /** Of the whole location. */
  total: number;
  nextPageToken: string | null;
}

interface WirePage {
  reviews?: WireReview[];
  totalReviewCount?: number;
  nextPageToken?: string;
}

const reviewsUrl = (access: LocationAccess) => `${v4LocationUrl(access)}/reviews`;
const reviewUrl = (access: LocationAccess, externalId: string) =>
  `${reviewsUrl(access)}/${encodeURIComponent(externalId)}`;

@Injectable()
export class GoogleReviews {
  constructor(private readonly transport: GoogleTransport) {}

  /** Fifty reviews, the last changed first. Pages after the first can skip some. */
  async listPage(access: LocationAccess, pageToken?: string | null): Promise<GoogleReviewPage> {
    const page = await this.transport.read<WirePage>(access, reviewsUrl(access), {
      pageSize: 50,
      orderBy: 'updateTime desc',
      pageToken: pageToken ?? undefined,
    });
    return {
      reviews: (page.reviews ?? []).flatMap(review => readReview(review) ?? []),
      total: page.totalReviewCount ?? 0,
      nextPageToken: page.nextPageToken || null,
    };
  }

  /** Tells a failure of the whole location from that of one page or review. */
  async assertListable(access: LocationAccess): Promise<void> {
    await this.transport.read(access, reviewsUrl(access), { pageSize: 1 });
  }

  /** Null once the review has been deleted. */
  async get(access: LocationAccess, externalId: string): Promise<GoogleReview | null> {
    try {
      const review = readReview(await this.transport.read(access, reviewUrl(access, externalId)));
      if (!review) throw new GoogleError('unavailable', 'The review came without its stars');
      return review;
    } catch (error) {
      if (!isGoogleProblem(error, 'not_found')) throw error;
      // A whole location can give stray 404s, so one is believed only while listing works.
      await this.assertListable(access);
      return null;
    }
  }

  /** Overwrites any reply that is there. */
  async putReply(
    access: LocationAccess,
    externalId: string,
    comment: string,
  ): Promise<GoogleReply> {
    const url = `${reviewUrl(access, externalId)}/reply`;
    return readReply(
      await this.transport.send<WireReply>(access, { method: 'PUT', url, body: { comment } }),
    );
  }

  async deleteReply(access: LocationAccess, externalId: string): Promise<void> {
    const url = `${reviewUrl(access, externalId)}/reply`;
    await this.transport.send(access, { method: 'DELETE', url });
  }
}

import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import type { Finding } from '@shopbell/shared/api/diagnosis';
import { ReviewAnalyticsService } from '../../analytics/reviews/review-analytics.service';
import { Clock } from '../../common/clock';
import { Database } from '../../common/database/database';
import { ListingFacts } from '../../listing/listing-facts';
import { PostEntity } from '../../posts/entities/post.entity';
import { ReviewSummaryService } from '../../reviews/review-summary.service';
import { MentionsService } from '../mentions/mentions.service';
import { RanksService } from '../ranks/ranks.service';
import {
  complaintFindings,
  listingFindings,
  mentionFindings,
  postFinding,
  rankFindings,
  replyFindings,
} from './rules';

const REVIEW_MONTHS = 3;
/** Keeps a long list of keywords from burying everything else. */
const MOST_OF_A_KIND = 3;

@Injectable()
export class FindingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly reviews: ReviewSummaryService,
    private readonly reviewAnalytics: ReviewAnalyticsService,
    private readonly listing: ListingFacts,
    private readonly ranks: RanksService,
    private readonly mentions: MentionsService,
  ) {}

  /** What every rule says now, from what is stored. */
  async all(shopId: string): Promise<Finding[]> {
    return [
      ...(await this.aboutReviews(shopId)),
      ...(await this.aboutProfile(shopId)),
      ...rankFindings(await this.ranks.report(shopId)),
      ...mentionFindings(await this.mentions.report(shopId)),
    ];
  }

  /** The findings worth showing. A topic that nobody complains about was never there to fix. */
  async improvable(shopId: string): Promise<Finding[]> {
    const shown: Finding[] = [];
    for (const finding of await this.all(shopId)) {
      const { check, fixed } = finding;
      const alike = shown.filter(other => other.check === check && other.fixed === fixed);
      if (alike.length < MOST_OF_A_KIND && !(check === 'complaints' && fixed)) shown.push(finding);
    }
    return shown;
  }

  private async aboutReviews(shopId: string): Promise<Finding[]> {
    const { waiting, importing, counts } = await this.reviews.summary(shopId);
    if (importing || counts.all === 0) return [];
    const analytics = await this.reviewAnalytics.read(shopId, REVIEW_MONTHS);
    return [...replyFindings(waiting, analytics), ...complaintFindings(analytics)];
  }

  private async aboutProfile(shopId: string): Promise<Finding[]> {
    const listing = await this.listing.of(shopId);
    if (!listing) return [];
    const lastPost = await this.database.repository(PostEntity).findOne({
      where: { shopId, state: In(['published', 'external']) },
      order: { publishedAt: 'DESC' },
    });
    return [
      ...listingFindings(listing),
      postFinding(lastPost?.publishedAt ?? null, this.clock.now()),
    ];
  }
}

import { Injectable } from '@nestjs/common';
import { toMajorUnits } from '@shopbell/shared/numbers/currency';
import type { Home } from '@shopbell/shared/api/home';
import { MetricsService } from '../analytics/metrics/metrics.service';
import { SearchTermsService } from '../analytics/metrics/search-terms.service';
import { ReviewAnalyticsService } from '../analytics/reviews/review-analytics.service';
import { MentionsService } from '../diagnosis/mentions/mentions.service';
import { RanksService } from '../diagnosis/ranks/ranks.service';

const MONTHS = 3;
const SEARCH_TERMS = 10;
const NOT_MEASURED = 'not measured';

/** What Analytics shows, cut down and named for a model. Money is in whole currency units. */
@Injectable()
export class FigureFacts {
  constructor(
    private readonly metrics: MetricsService,
    private readonly searchTerms: SearchTermsService,
    private readonly reviews: ReviewAnalyticsService,
    private readonly ranks: RanksService,
    private readonly mentions: MentionsService,
  ) {}

  async of(shopId: string, { dataThrough, monthPending, tiles, sales }: Home) {
    const inMonth = (month: 'gain' | 'lastMonth', revenue = 0) => ({
      calls: tiles.calls?.[month],
      routeRequests: tiles.routes?.[month],
      websiteClicks: tiles.web?.[month],
      estimatedSales: sales && toMajorUnits(revenue, sales.currency),
    });
    return {
      dataThrough,
      thisMonthSoFar: dataThrough && !monthPending ? inMonth('gain', sales?.revenue) : null,
      allOfLastMonth: dataThrough ? inMonth('lastMonth', sales?.lastMonth) : null,
      salesRestOnIndustryGuess: sales?.assumed,
      lastThreeMonths: await this.trends(shopId),
      ...(await this.diagnosis(shopId)),
    };
  }

  private async trends(shopId: string) {
    const { dataThrough, totals, previous, lastYear } = await this.metrics.read(shopId, MONTHS);
    const { terms } = await this.searchTerms.read(shopId, MONTHS);
    const { count, stars, languages, topics, replies } = await this.reviews.read(shopId, MONTHS);
    return {
      profileActivity: dataThrough ? { totals, previous, lastYear } : NOT_MEASURED,
      searchTerms: terms.slice(0, SEARCH_TERMS),
      reviews: { count, stars, languages, topics, answered: replies.answered },
    };
  }

  private async diagnosis(shopId: string) {
    const ranks = await this.ranks.report(shopId);
    const mentions = await this.mentions.report(shopId);
    return {
      mapsRanks: ranks.keywords.map(({ text: keyword, latest }) => ({
        keyword,
        rank: latest ? (latest.rank ?? 'not found') : NOT_MEASURED,
      })),
      namedByAiAssistants: mentions.keywords.map(({ text: keyword, latest }) => ({
        keyword,
        shareOfAnswers: latest?.mentionRate ?? NOT_MEASURED,
      })),
    };
  }
}

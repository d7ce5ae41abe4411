import { Injectable } from '@nestjs/common';
import type { Home } from '@shopbell/shared/api/home';
import type { Permission } from '@shopbell/shared/api/shops';
import { HomeService } from '../analytics/home/home.service';
import { AutopilotSettingsService } from '../autopilot/autopilot-settings.service';
import type { ShopCaller } from '../common/http/access';
import { ShopContexts } from '../drafts/writing/shop-context';
import { ListingFacts } from '../listing/listing-facts';
import { TodosService } from '../todos/todos.service';
import { ContentFacts } from './content-facts';
import { FigureFacts } from './figure-facts';

export type Facts = Awaited<ReturnType<ShopFacts['visibleTo']>>;

/** The model can repeat anything that it is told, so it is told only what the asker may see. */
@Injectable()
export class ShopFacts {
  constructor(
    private readonly content: ContentFacts,
    private readonly contexts: ShopContexts,
    private readonly home: HomeService,
    private readonly figures: FigureFacts,
    private readonly autopilot: AutopilotSettingsService,
    private readonly listing: ListingFacts,
    private readonly todos: TodosService,
  ) {}

  async visibleTo(caller: ShopCaller) {
    const { shopId, permissions, canManage } = caller;
    const may = (permission: Permission) => permissions.includes(permission);
    const home = await this.home.read(caller);
    return {
      ...(await this.forMembers(shopId, home)),
      ...(may('reviews') && { reviews: await this.reviews(shopId, home) }),
      ...(may('analytics') && { figures: await this.figures.of(shopId, home) }),
      ...(may('posts') && { latestPosts: await this.content.latestPosts(shopId) }),
      ...(may('shopInfo.menu') && { firstMenuItems: await this.content.firstMenuItems(shopId) }),
      ...(canManage && (await this.forManagers(shopId))),
    };
  }

  private async forMembers(shopId: string, { month, rating, reviewCounts }: Home) {
    const { shop, keywords } = await this.contexts.of(shopId);
    const { name, industry, currency, linkState } = shop;
    return {
      today: month.to,
      shop: { name, industry, currency, googleLink: linkState },
      keywords: keywords.map(({ text }) => text),
      rating: {
        average: rating.shownAverage,
        reviewCount: rating.count,
        goal: rating.goal,
        fiveStarReviewsToGoal: rating.fiveStarsNeeded,
      },
      newReviewsUpToThisDayOfTheMonth: reviewCounts,
    };
  }

  private async reviews(shopId: string, { inbox }: Home) {
    return {
      recentUnanswered: inbox?.waiting,
      olderUnanswered: inbox?.olderBacklog,
      latest: await this.content.latestReviews(shopId),
    };
  }

  private async forManagers(shopId: string) {
    const { enabled, minStars, backfill, postAuto } = await this.autopilot.get(shopId);
    const { unfinished } = await this.todos.plan(shopId);
    return {
      automaticReplies: { enabled, minStars, olderReviewsToo: backfill },
      automaticWeeklyPost: postAuto,
      listing: await this.listing.of(shopId),
      unfinishedTodos: unfinished.map(({ title }) => title),
    };
  }
}

import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import type { KeywordUsage } from '@shopbell/shared/api/keywords';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { Database } from '../common/database/database';
import { ShopContexts } from '../drafts/writing/shop-context';
import { ReviewEntity } from '../reviews/entities/review.entity';

const MOST_REPLIES_READ = 500;

@Injectable()
export class KeywordUsageService {
  constructor(
    private readonly database: Database,
    private readonly contexts: ShopContexts,
  ) {}

  /** Counts afresh, so that a new keyword or spelling is also found in earlier replies. */
  async count(shopId: string): Promise<KeywordUsage> {
    const { shop, voice, keywords } = await this.contexts.of(shopId);
    const reviews = await this.database.repository(ReviewEntity).find({
      select: { id: true, replyText: true },
      where: { shopId, answered: true, deletedAt: IsNull() },
      order: { createdAt: 'DESC', id: 'DESC' },
      take: MOST_REPLIES_READ,
    });

    const findKeywords = compileKeywords(keywords, [shop.name, voice.signature]);
    const uses = reviews.map(({ replyText }) => findKeywords(replyText ?? ''));
    const counts = keywords.map((keyword): [string, number] => [
      keyword.id,
      uses.filter(matches => matches.some(match => match.keyword === keyword)).length,
    ]);
    return { replies: reviews.length, byKeyword: Object.fromEntries(counts) };
  }
}

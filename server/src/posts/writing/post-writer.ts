import { Injectable } from '@nestjs/common';
import { IsNull, MoreThanOrEqual, Not } from 'typeorm';
import type { DraftProgress } from '@shopbell/shared/api/drafts';
import { keywordCaps } from '@shopbell/shared/api/keywords';
import { MAX_POST_LENGTH, type PostDraftInput } from '@shopbell/shared/api/posts';
import { compileKeywords } from '@shopbell/shared/keywords/matcher';
import { Database } from '../../common/database/database';
import type { Watcher } from '../../common/http/event-stream';
import { findNearCopy } from '../../drafts/checks/near-copy';
import type { TextRules } from '../../drafts/checks/text-rules';
import { withFreshWording } from '../../drafts/prompts/corrections';
import { CheckedWriter, type Commission } from '../../drafts/writing/checked-writer';
import { chooseKeywords } from '../../drafts/writing/keyword-choice';
import { excerpts } from '../../drafts/writing/reply-brief';
import { previewFor } from '../../drafts/writing/reply-preview';
import { anonymise } from '../../drafts/writing/reviewer-name';
import { ShopContexts, type ShopContext } from '../../drafts/writing/shop-context';
import { ReviewEntity } from '../../reviews/entities/review.entity';
import type { ShopEntity } from '../../shops/entities/shop.entity';
import { PostEntity } from '../entities/post.entity';
import { postPrompt } from './post-prompt';

const REVIEWS = { count: 8, length: 300 };
const RECENT_POSTS = { count: 5, length: 200 };
const POSTS_COMPARED = 20;

interface Material extends ShopContext {
  reviews: string[];
  recentPosts: string[];
}

const asItIs = (text: string) => text;

function commissionFor(
  { shop, voice, keywords, reviews, recentPosts }: Material,
  { notes = '', lang = shop.language }: PostDraftInput,
): Commission {
  const rules: TextRules = {
    lang,
    findKeywords: compileKeywords(keywords, [shop.name]),
    keywordCap: keywordCaps[shop.keywordLevel],
    supplied: [shop.name, ...voice.facts, notes],
    names: [shop.name],
    quotable: reviews.join('\n'),
    avoidWords: voice.avoidWords,
    // No text has more characters than bytes.
    maxBytes: MAX_POST_LENGTH,
  };
  const prompt = postPrompt({
    shop: { name: shop.name, industry: shop.industry },
    language: lang,
    tone: voice.tone,
    notes,
    facts: voice.facts,
    reviews,
    recentPosts: excerpts(recentPosts, RECENT_POSTS),
    ...chooseKeywords(keywords, rules, notes, recentPosts),
  });
  return { prompt, rules, finish: asItIs };
}

/** Writes a checked post from what the owner has told us and what customers praise. It stores nothing. */
@Injectable()
export class PostWriter {
  constructor(
    private readonly database: Database,
    private readonly contexts: ShopContexts,
    private readonly writer: CheckedWriter,
  ) {}

  async draft(request: PostDraftInput, watcher: Watcher<DraftProgress>): Promise<string> {
    const commission = commissionFor(await this.gather(request.shopId), request);
    return (await this.writer.write({ ...commission, ...previewFor(watcher, asItIs) })).text;
  }

  /** In the shop's language. `repetitive` means a near copy of a recent post, after one more try. */
  async draftUnasked(shopId: string): Promise<{ text: string; repetitive: boolean }> {
    const material = await this.gather(shopId);
    const commission = commissionFor(material, { shopId });
    const first = await this.writer.write(commission);
    const original = findNearCopy(first.text, material.recentPosts);
    const { text } = original
      ? await this.writer.write({
          ...commission,
          prompt: withFreshWording(commission.prompt, original),
        })
      : first;
    return { text, repetitive: findNearCopy(text, material.recentPosts) !== undefined };
  }

  private async gather(shopId: string): Promise<Material> {
    const context = await this.contexts.of(shopId);
    const posts = await this.database
      .repository(PostEntity)
      .find({ where: { shopId }, order: { createdAt: 'DESC' }, take: POSTS_COMPARED });
    return {
      ...context,
      reviews: await this.praiseFor(context.shop),
      recentPosts: posts.map(post => post.text),
    };
  }

  private async praiseFor(shop: ShopEntity): Promise<string[]> {
    // What patients say of their care is no material for advertising.
    if (shop.industry === 'clinic') return [];
    const reviews = await this.database.repository(ReviewEntity).find({
      where: {
        shopId: shop.id,
        stars: MoreThanOrEqual(4),
        text: Not(''),
        isComplaint: false,
        deletedAt: IsNull(),
      },
      order: { createdAt: 'DESC' },
      take: REVIEWS.count,
    });
    return excerpts(
      reviews.map(({ text, author }) => anonymise(text, author)),
      REVIEWS,
    );
  }
}

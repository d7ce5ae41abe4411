import { Injectable } from '@nestjs/common';
import { firstCharacters } from '@shopbell/shared/text';
import { IsNull } from 'typeorm';
import { toMajorUnits } from '@shopbell/shared/numbers/currency';
import { Database } from '../common/database/database';
import { hideWholeName } from '../drafts/writing/reviewer-name';
import { MenuItemEntity } from '../listing/entities/menu-item.entity';
import { PostEntity } from '../posts/entities/post.entity';
import { ReviewEntity } from '../reviews/entities/review.entity';

const MOST = { reviews: 12, posts: 5, menuItems: 40, characters: 300 };

const excerpt = (text: string) => firstCharacters(text, MOST.characters);

/** A sample of what is written by and about a shop, small enough for every prompt. */
@Injectable()
export class ContentFacts {
  constructor(private readonly database: Database) {}

  async latestReviews(shopId: string) {
    const reviews = await this.database.repository(ReviewEntity).find({
      where: { shopId, deletedAt: IsNull(), blankedDigest: IsNull() },
      order: { createdAt: 'DESC' },
      take: MOST.reviews,
    });
    return reviews.map(({ createdAt, stars, answered, text, author }) => ({
      createdAt,
      stars,
      answered,
      text: excerpt(hideWholeName(text, author)),
    }));
  }

  async latestPosts(shopId: string) {
    const posts = await this.database
      .repository(PostEntity)
      .find({ where: { shopId }, order: { createdAt: 'DESC' }, take: MOST.posts });
    return posts.map(({ state, publishedAt, text }) => ({
      state,
      publishedAt,
      text: excerpt(text),
    }));
  }

  async firstMenuItems(shopId: string) {
    const items = await this.database.repository(MenuItemEntity).find({
      where: { shopId, removed: false },
      order: { position: 'ASC' },
      take: MOST.menuItems,
    });
    return items.map(({ name, price, currency }) => ({
      name,
      price: `${toMajorUnits(price, currency)} ${currency}`,
    }));
  }
}

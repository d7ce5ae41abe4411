import { Injectable } from '@nestjs/common';
import { commonErrors } from '@shopbell/shared/api/errors';
import {
  keywordErrors,
  MAX_KEYWORDS,
  type KeywordChangesInput,
  type NewKeywordInput,
} from '@shopbell/shared/api/keywords';
import type { Page, PageQuery } from '@shopbell/shared/api/page';
import { problems } from '@shopbell/shared/input/problems';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { Jobs } from '../common/jobs/jobs';
import { ShopsService } from '../shops/shops.service';
import { KeywordEntity } from './entities/keyword.entity';
import { presumeLanguage } from './keyword-language';
import { keywordAdded, keywordsChanged } from './keywords.events';
import { assertDistinct } from './twins';

@Injectable()
export class KeywordsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly shops: ShopsService,
  ) {}

  /** In the order of adding. */
  ofShop(shopId: string): Promise<KeywordEntity[]> {
    return this.rows().find({ where: { shopId }, order: { position: 'ASC' } });
  }

  async page(
    shopId: string,
    { cursor = '0', limit = MAX_KEYWORDS }: PageQuery,
  ): Promise<Page<KeywordEntity>> {
    if (!/^\d+$/.test(cursor)) throw AppError.invalid({ cursor: problems.invalid });
    const rest = (await this.ofShop(shopId)).filter(({ position }) => position > Number(cursor));
    const last = rest.length > limit ? rest[limit - 1] : undefined;
    return { items: rest.slice(0, limit), nextCursor: last ? String(last.position) : null };
  }

  /** Gives `work` the shop's keywords, which nobody else can change until it ends. */
  whileLocked<Result>(
    shopId: string,
    work: (keywords: KeywordEntity[]) => Promise<Result>,
  ): Promise<Result> {
    return this.database.exclusively(`keywords:${shopId}`, async () =>
      work(await this.ofShop(shopId)),
    );
  }

  add(shopId: string, input: NewKeywordInput): Promise<KeywordEntity> {
    return this.whileLocked(shopId, async others => {
      const { language } = await this.shops.get(shopId);
      const keyword = { spellings: [], ...input, lang: presumeLanguage(input.text, language) };
      assertDistinct(keyword, others);
      if (others.length >= MAX_KEYWORDS) {
        throw AppError.onField('text', keywordErrors.too_many_keywords);
      }
      const createdAt = this.clock.now();
      const spellingsDueAt = input.spellings ? null : createdAt;
      const saved = await this.rows().save({ ...keyword, shopId, spellingsDueAt, createdAt });
      await this.jobs.publish(keywordAdded, { keywordId: saved.id });
      await this.jobs.publish(keywordsChanged, { shopId });
      return saved;
    });
  }

  update(shopId: string, id: string, changes: KeywordChangesInput): Promise<KeywordEntity> {
    return this.whileLocked(shopId, async keywords => {
      const keyword = keywords.find(each => each.id === id);
      if (!keyword) throw new AppError(commonErrors.not_found);
      const others = keywords.filter(each => each !== keyword);
      const changed = { ...keyword, ...changes };
      if (changes.spellings) assertDistinct(changed, others);
      await this.rows().save({ ...changes, id });
      await this.jobs.publish(keywordsChanged, { shopId });
      return changed;
    });
  }

  remove(shopId: string, id: string): Promise<void> {
    return this.whileLocked(shopId, async () => {
      await this.rows().delete({ id });
      // One match of a long keyword can become two of the short ones inside it.
      await this.jobs.publish(keywordsChanged, { shopId });
    });
  }

  private rows() {
    return this.database.repository(KeywordEntity);
  }
}

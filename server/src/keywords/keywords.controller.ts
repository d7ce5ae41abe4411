import { Controller, Param } from '@nestjs/common';
import {
  KeywordChangesInput,
  keywordsApi,
  NewKeywordInput,
  type Keyword,
} from '@shopbell/shared/api/keywords';
import { PageQuery } from '@shopbell/shared/api/page';
import { Clock } from '../common/clock';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { KeywordEntity } from './entities/keyword.entity';
import { KeywordsService } from './keywords.service';
import { SuggestionsService } from './suggestions.service';

@Controller()
export class KeywordsController {
  constructor(
    private readonly clock: Clock,
    private readonly keywords: KeywordsService,
    private readonly suggestions: SuggestionsService,
  ) {}

  @Serves(keywordsApi.list, Access.shop('member'))
  async list(@CalledBy() { shopId }: ShopCaller, @Input() query: PageQuery) {
    const { items, nextCursor } = await this.keywords.page(shopId, query);
    return { items: items.map(keyword => this.present(keyword)), nextCursor };
  }

  @Serves(keywordsApi.add, Access.shop('manage'))
  async add(@CalledBy() { shopId }: ShopCaller, @Input() input: NewKeywordInput) {
    return this.present(await this.keywords.add(shopId, input));
  }

  @Serves(keywordsApi.update, Access.shopOf(KeywordEntity, 'manage'))
  async update(
    @CalledBy() { shopId }: ShopCaller,
    @Param('keywordId') keywordId: string,
    @Input() changes: KeywordChangesInput,
  ) {
    return this.present(await this.keywords.update(shopId, keywordId, changes));
  }

  @Serves(keywordsApi.remove, Access.shopOf(KeywordEntity, 'manage'))
  remove(@CalledBy() { shopId }: ShopCaller, @Param('keywordId') keywordId: string) {
    return this.keywords.remove(shopId, keywordId);
  }

  @Serves(keywordsApi.suggest, Access.shop('manage'), { rate: 'ai' })
  async suggest(@CalledBy() { shopId }: ShopCaller) {
    return { suggestions: await this.suggestions.suggest(shopId) };
  }

  private present(keyword: KeywordEntity): Keyword {
    const { id, shopId, text, lang, spellings, spellingsDueAt, usedInReplies, rank } = keyword;
    const rankCheckedAt = keyword.rankCheckedAt?.toISOString() ?? null;
    const spellingsPending = spellingsDueAt !== null && spellingsDueAt <= this.clock.now();
    return {
      id,
      shopId,
      text,
      lang,
      spellings,
      spellingsPending,
      usedInReplies,
      rank,
      rankCheckedAt,
    };
  }
}

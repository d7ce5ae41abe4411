import { Injectable } from '@nestjs/common';
import type { SearchTerms } from '@shopbell/shared/api/analytics';
import { foldKeyword } from '@shopbell/shared/keywords/fold';
import type { RangeMonths } from '@shopbell/shared/numbers/ranges';
import { Database } from '../../common/database/database';
import { KeywordEntity } from '../../keywords/entities/keyword.entity';
import { SearchTermListEntity } from '../entities/search-term-list.entity';

@Injectable()
export class SearchTermsService {
  constructor(private readonly database: Database) {}

  async read(shopId: string, months: RangeMonths): Promise<SearchTerms> {
    const list = await this.database.repository(SearchTermListEntity).findOneBy({ shopId, months });
    if (!list) return { range: null, terms: [] };
    const keywords = await this.database.repository(KeywordEntity).findBy({ shopId });
    const spellings = keywords.flatMap(keyword => [keyword, ...keyword.spellings]);
    const known = new Set(spellings.map(({ text }) => foldKeyword(text)));
    return {
      range: list.range,
      terms: list.terms.map(term => ({ ...term, isKeyword: known.has(foldKeyword(term.text)) })),
    };
  }
}

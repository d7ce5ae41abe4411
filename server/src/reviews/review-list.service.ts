import { Injectable } from '@nestjs/common';
import { DEFAULT_PAGE_SIZE, type Page } from '@shopbell/shared/api/page';
import type { Review, ReviewListQuery } from '@shopbell/shared/api/reviews';
import { Database, prepared, type PreparedQuery } from '../common/database/database';
import { readCursor, toPage } from '../common/database/paging';
import { searchPattern } from '../common/database/search-pattern';
import { filterConditions, reviewColumns, reviewsWithDrafts } from './review-sql';

const searchedText = `normalize(concat_ws(' ', r.author, r.text, r.translation), NFKC)`;

/** `bind` turns a value into a parameter, so the text depends only on which filters are set. */
function conditionsOf(query: ReviewListQuery, bind: (value: unknown) => string): string {
  const { filter = 'all', stars, lang, praised, criticised, since, search, cursor } = query;
  const after = cursor && readCursor(cursor);
  return [
    filterConditions[filter],
    stars && `r.stars = ${bind(stars)}`,
    lang && `r.lang = ${bind(lang)}`,
    praised && `${bind(praised)} = ANY(r.praised)`,
    criticised && `${bind(criticised)} = ANY(r.criticised)`,
    since && `r."createdAt" >= ${bind(new Date(since))}`,
    // With `~`, PostgreSQL expects few matches and reads every review instead of stopping at a page.
    search && `regexp_match(${searchedText}, ${bind(searchPattern(search))}) IS NOT NULL`,
    after && `(r."createdAt", r.id) < (${bind(after.createdAt)}, ${bind(after.id)})`,
  ]
    .filter(Boolean)
    .join(' AND ');
}

@Injectable()
export class ReviewListService {
  private readonly statements = new Map<string, PreparedQuery>();

  constructor(private readonly database: Database) {}

  async list(shopId: string, query: ReviewListQuery): Promise<Page<Review>> {
    const { limit = DEFAULT_PAGE_SIZE } = query;
    const values: unknown[] = [shopId, limit + 1];
    const conditions = conditionsOf(query, value => `$${values.push(value)}`);
    return toPage(await this.database.rows<Review>(this.statementFor(conditions), values), limit);
  }

  private statementFor(conditions: string): PreparedQuery {
    let statement = this.statements.get(conditions);
    if (!statement) {
      statement = prepared(`
        SELECT ${reviewColumns} FROM ${reviewsWithDrafts} WHERE ${conditions}
        ORDER BY r."createdAt" DESC, r.id DESC LIMIT $2`);
      this.statements.set(conditions, statement);
    }
    return statement;
  }
}

import type { SelectQueryBuilder } from 'typeorm';
import type { DirectoryQuery } from '@shopbell/shared/api/agencies';
import type { Page } from '@shopbell/shared/api/page';
import { pageNewestFirst, type Position } from '../common/database/paging';
import { searchPattern } from '../common/database/search-pattern';

/** A page of the rows whose `searchedSql` holds the query's words. */
export function directoryPage<Row extends Position>(
  rows: SelectQueryBuilder<Row>,
  searchedSql: string,
  { search, ...page }: DirectoryQuery,
): Promise<Page<Row>> {
  if (search)
    rows.andWhere(`normalize(${searchedSql}, NFKC) ~ :pattern`, { pattern: searchPattern(search) });
  return pageNewestFirst(rows, page);
}

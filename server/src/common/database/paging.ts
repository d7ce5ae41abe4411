import { isUUID } from 'class-validator';
import type { SelectQueryBuilder } from 'typeorm';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@shopbell/shared/api/page';
import { problems } from '@shopbell/shared/input/problems';
import { AppError } from '../app-error';

/** A place in a list that runs newest first. Unlike an offset, it holds still as rows arrive. */
export interface Position {
  createdAt: Date | string;
  id: string;
}

export function readCursor(cursor: string): { createdAt: Date; id: string } {
  const [, time, id = ''] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  if (!isUUID(id, 'loose')) throw AppError.invalid({ cursor: problems.invalid });
  return { createdAt: new Date(Number(time)), id };
}

/** Takes up to `limit + 1` rows: the extra one only shows that another page follows. */
export function toPage<Row extends Position>(rows: Row[], limit: number): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? `${new Date(last.createdAt).getTime()}_${last.id}` : null,
  };
}

export async function pageNewestFirst<Row extends Position>(
  query: SelectQueryBuilder<Row>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Row>> {
  const row = query.alias;
  if (cursor)
    query.andWhere(`(${row}.createdAt, ${row}.id) < (:createdAt, :id)`, readCursor(cursor));
  query
    .orderBy(`${row}.createdAt`, 'DESC')
    .addOrderBy(`${row}.id`, 'DESC')
    .limit(limit + 1);
  return toPage(await query.getMany(), limit);
}

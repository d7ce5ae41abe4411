import type { Repository } from 'typeorm';
import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@shopbell/shared/api/page';
import { problems } from '@shopbell/shared/input/problems';
import { AppError } from '../common/app-error';

/** Pages rows in the order of their adding, or against it, however many came in one instant. */
export async function pageByPosition<Row extends { position: number }>(
  repository: Repository<Row>,
  where: Partial<Row>,
  order: 'ASC' | 'DESC',
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Row>> {
  const query = repository.createQueryBuilder('row').where(where);
  if (cursor) {
    if (!/^\d{1,15}$/.test(cursor)) throw AppError.invalid({ cursor: problems.invalid });
    query.andWhere(`row.position ${order === 'ASC' ? '>' : '<'} :cursor`, { cursor });
  }
  const rows = await query
    .orderBy('row.position', order)
    .limit(limit + 1)
    .getMany();
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? String(last.position) : null };
}

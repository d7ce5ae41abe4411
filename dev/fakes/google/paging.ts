import { invalidArgument } from './google-refusal';

export interface PagingQuery {
  pageSize?: string;
  pageToken?: string;
}

/** As at Google, an oversized page is cut down silently, and an empty list is left out. */
export function pageOf<Item>(
  all: Item[],
  { pageSize, pageToken = 'from-0' }: PagingQuery,
  sizes: { usual: number; most: number },
): { items?: Item[]; nextPageToken?: string } {
  const start = Number(/^from-(\d+)$/.exec(pageToken)?.[1]);
  if (Number.isNaN(start)) throw invalidArgument('page_token', 'Invalid page token.');
  const end = start + Math.min(Number(pageSize) || sizes.usual, sizes.most);
  return {
    items: start < all.length ? all.slice(start, end) : undefined,
    nextPageToken: end < all.length ? `from-${end}` : undefined,
  };
}

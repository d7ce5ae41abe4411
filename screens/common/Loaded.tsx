import type { ReactNode } from 'react';
import { Unloaded, type Reading } from './Unloaded';

interface Props<Data> {
  query: Reading<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, however old, unless the right to see it has been taken away. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  return query.data === undefined || query.error?.status === 403 ? (
    <Unloaded query={query} />
  ) : (
    children(query.data)
  );
}

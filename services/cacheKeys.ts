import type { ArgumentsOf, Endpoint } from '@shopbell/shared/api/endpoint';

/** The key of an endpoint's cached answer. With fewer arguments it matches every call that has them. */
export const keyOf = <E extends Endpoint>(
  { method, path }: E,
  args: Partial<ArgumentsOf<E>> = {},
) => [method, path, args] as const;

/** The key of a list that is loaded page by page. `keyOf` matches it too. */
export const pagesKeyOf = <E extends Endpoint>(endpoint: E, args?: Partial<ArgumentsOf<E>>) =>
  [...keyOf(endpoint, args), 'pages'] as const;

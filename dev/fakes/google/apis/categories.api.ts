import { categoriesIn } from '../categories';
import type { FakeGoogle } from '../fake-google';
import { invalidArgument } from '../google-refusal';
import { pageOf, type PagingQuery } from '../paging';

interface Search {
  Querystring: PagingQuery &
    Partial<Record<'regionCode' | 'languageCode' | 'view' | 'filter', string>>;
}

export function addRoutes(google: FakeGoogle): void {
  google.server.get<Search>(
    '/mybusinessbusinessinformation.googleapis.com/v1/categories',
    request => {
      google.callerOf(request);
      const { regionCode, languageCode, view, filter = 'displayName=' } = request.query;
      if (!regionCode) throw invalidArgument('region_code', 'Field is required');
      if (!languageCode) throw invalidArgument('language_code', 'Field is required');
      if (!view) throw invalidArgument('view', 'Field is required');
      const start = /^displayName=(.*)/s.exec(filter)?.[1]?.toLowerCase();
      if (start === undefined) throw invalidArgument('filter', 'Invalid filter');

      const found = categoriesIn(languageCode).filter(({ displayName }) =>
        displayName.toLowerCase().startsWith(start),
      );
      const { items, nextPageToken } = pageOf(found, request.query, { usual: 100, most: 100 });
      return { categories: items, nextPageToken };
    },
  );
}

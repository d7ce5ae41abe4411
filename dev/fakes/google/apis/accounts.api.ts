import type { FakeAccount } from '../directory';
import type { FakeGoogle } from '../fake-google';
import { notFound } from '../google-refusal';
import { pageOf, type PagingQuery } from '../paging';
import { masking } from '../read-mask';
import { wireLocation } from '../wire-location';

const wireAccount = ({ id, role }: FakeAccount) => ({
  name: `accounts/${id}`,
  accountName: `Account ${id}`,
  type: role ? 'LOCATION_GROUP' : 'PERSONAL',
  role,
});

export function addRoutes(google: FakeGoogle): void {
  google.server.get<{ Querystring: PagingQuery }>(
    '/mybusinessaccountmanagement.googleapis.com/v1/accounts',
    request => {
      const { accounts } = google.callerOf(request);
      const { items, nextPageToken } = pageOf(accounts, request.query, { usual: 20, most: 20 });
      return { accounts: items?.map(wireAccount), nextPageToken };
    },
  );

  google.server.get<{
    Params: { accountId: string };
    Querystring: PagingQuery & { readMask?: string };
  }>('/mybusinessbusinessinformation.googleapis.com/v1/accounts/:accountId/locations', request => {
    const { params, query } = request;
    const account = google.callerOf(request).accounts.find(({ id }) => id === params.accountId);
    if (!account) throw notFound();
    const mask = masking(query.readMask);
    const { items, nextPageToken } = pageOf(account.locations, query, { usual: 10, most: 100 });
    return { locations: items?.map(wireLocation).map(mask), nextPageToken };
  });
}

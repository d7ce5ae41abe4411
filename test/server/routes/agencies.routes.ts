import { agenciesApi, agencyUsersApi } from '@shopbell/shared/api/agencies';

export const audiences = {
  signedIn: ['POST /proxy/end'],
  accountHolders: [
    'GET /me/address-change',
    'POST /me/address-change',
    'DELETE /me/address-change',
  ],
  overseers: [
    'POST /proxy/start',
    'PATCH /agency/shops/:shopId',
    'PUT /agency/shops/:shopId/owner',
    'DELETE /agency/shops/:shopId',
  ],
  agencyUsers: [
    'GET /agency',
    'GET /agency/shops',
    'POST /agency/shops',
    'GET /agency/sub-agencies',
    'POST /agency/sub-agencies',
    'PATCH /agency/sub-agencies/:subAgencyId',
    'PUT /agency/sub-agencies/:subAgencyId/first-user',
    'DELETE /agency/sub-agencies/:subAgencyId',
    'GET /agency/users',
    'POST /agency/users',
    'PUT /agency/users/:agencyUserId',
    'DELETE /agency/users/:agencyUserId',
  ],
};

export async function addSubjects({ api, agencyToken }) {
  const agency = api.as(agencyToken);
  return {
    subAgencyId: (
      await agency.call(agenciesApi.create, { name: 'North', email: 'north@example.com' })
    ).id,
    agencyUserId: (await agency.call(agencyUsersApi.invite, { email: 'colleague@example.com' })).id,
  };
}

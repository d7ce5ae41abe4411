import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';

export const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Builds agencies and their people through the API, as their users would. */
export function agencyBuilder(api) {
  async function join(email) {
    const code = await api.lastCodeFor(email);
    const { body } = await api.send('POST', '/auth/invite', {
      email,
      code,
      password: TEST_PASSWORD,
    });
    return { email, user: body.user, client: api.as(body.accessToken) };
  }

  const inviting =
    path =>
    async (agency, fields = {}) => {
      const { email = newAddress() } = fields;
      const { body } = await agency.send('POST', path, { name: 'North', ...fields, email });
      return { id: body.id, ...(await join(email)) };
    };

  return {
    join,
    addSubAgency: inviting('/agency/sub-agencies'),
    addColleague: inviting('/agency/users'),

    /** A new agency, with one shop that has its owner and is linked. */
    async addAgency(options = {}) {
      const shop = await api.addShop({ agency: true, language: 'en', ...options });
      const agency = api.as(shop.agencyToken);
      return { ...shop, agency, agent: (await agency.send('GET', '/me')).body };
    },

    /** A shop whose owner is only invited. */
    async addClient(agency, fields = {}) {
      const input = { name: 'Kissa', industry: 'cafe', ownerEmail: newAddress(), ...fields };
      const { body } = await agency.send('POST', '/agency/shops', input);
      return { shopId: body.id, inviteSent: body.inviteSent, email: input.ownerEmail };
    },

    async startProxy(agency, shopId) {
      return api.as((await agency.send('POST', '/proxy/start', { shopId })).body.accessToken);
    },
  };
}

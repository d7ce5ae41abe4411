import { expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { addressChangeApi, agencyUsersApi, clientShopsApi } from '@shopbell/shared/api/agencies';
import { DAY } from '@shopbell/shared/durations';
import { TEST_PASSWORD } from '../../../dev/stand-in/test-logins';
import { agencyBuilder, newAddress } from '../../../test/helpers/agencies';
import { ownStandIn } from '../../../test/helpers/stand-in';

const { api, standIn } = await ownStandIn();
const { addAgency, addClient, addColleague, join, startProxy } = agencyBuilder(api);

const logsIn = async email =>
  (await api.attempt(accountsApi.logIn, { email, password: TEST_PASSWORD })).status === 200;

async function askOwner(wanted = newAddress()) {
  const shop = await addAgency();
  const readdress = email =>
    shop.agency.attempt(clientShopsApi.readdress, { shopId: shop.shopId, email });
  const { body: answer } = await readdress(wanted);
  const mailed = await api.lastCodeFor(wanted);
  const confirm = async (caller = shop.owner, code = mailed) =>
    (await caller.attempt(addressChangeApi.confirm, { code })).status;
  return { ...shop, wanted, answer, mailed, confirm, readdress };
}

test('until the invited owner has joined, the agency corrects the address by itself', async () => {
  const { agency } = await addAgency();
  const { shopId, email: mistyped } = await addClient(agency);
  const email = newAddress();
  expect(await agency.call(clientShopsApi.readdress, { shopId, email })).toEqual({
    outcome: 'invited',
  });
  expect((await join(mistyped)).user).toBeUndefined();
  expect((await join(email)).user.role).toBe('owner');
  expect(await agency.call(clientShopsApi.readdress, { shopId, email: mistyped })).toEqual({
    outcome: 'confirmationAsked',
  });
});

test('an owner’s address changes only once the owner enters the code that it was sent', async () => {
  const { agency, owner, shopId, email, wanted, confirm } = await askOwner();
  expect((await api.mailTo(email)).at(-1).text).toContain(wanted);
  expect((await agency.call(clientShopsApi.list)).items[0].owner).toMatchObject({
    email,
    requestedEmail: wanted,
  });
  expect(await owner.call(addressChangeApi.read)).toEqual({
    requested: { email: wanted, agencyName: 'Test Agency' },
  });
  expect([await confirm(agency), await confirm(await startProxy(agency, shopId))]).toEqual([
    422, 403,
  ]);
  expect([await logsIn(email), await logsIn(wanted)]).toEqual([true, false]);

  expect([await confirm(), await confirm()]).toEqual([200, 422]);
  expect([await logsIn(email), await logsIn(wanted)]).toEqual([false, true]);
});

test.each([
  ['the owner declines', ({ owner }) => owner.call(addressChangeApi.decline)],
  ['the agency puts the old address back', ({ readdress, email }) => readdress(email)],
  ['seven days pass', () => standIn.clock.hold(standIn.clock.after(7 * DAY))],
  [
    'five wrong codes are entered',
    ({ confirm, owner, mailed }) =>
      Promise.all(
        Array.from({ length: 5 }, () => confirm(owner, mailed === '000000' ? '111111' : '000000')),
      ),
  ],
])('the request lapses when %s', async (_, lapse) => {
  const asked = await askOwner();
  await lapse(asked);
  expect(await asked.owner.call(addressChangeApi.read)).toEqual({ requested: null });
  expect([await asked.confirm(), await logsIn(asked.email)]).toEqual([422, true]);
});

test('another account’s address is refused, which the agency cannot tell', async () => {
  const { answer, confirm, email } = await askOwner((await api.addShop()).email);
  expect(answer).toEqual({ outcome: 'confirmationAsked' });
  expect([await confirm(), await logsIn(email)]).toEqual([409, true]);
});

test('a request whose mail fails leaves the earlier one standing', async () => {
  const { readdress, confirm, wanted } = await askOwner();
  await api.addFault({ target: 'smtp' });
  expect((await readdress(newAddress())).body.code).toBe('mail_failed');
  expect([await confirm(), await logsIn(wanted)]).toEqual([200, true]);
});

test('a colleague’s address needs their confirmation too', async () => {
  const { agency } = await addAgency();
  const { client, user } = await addColleague(agency);
  const email = newAddress();
  await agency.call(agencyUsersApi.readdress, { agencyUserId: user.id, email });
  expect(await logsIn(email)).toBe(false);
  await client.call(addressChangeApi.confirm, { code: await api.lastCodeFor(email) });
  expect(await logsIn(email)).toBe(true);
});

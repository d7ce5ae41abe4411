import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { MINUTE } from '@shopbell/shared/durations';
import { ownStandIn } from '../../../test/helpers/stand-in';

const { api, standIn } = await ownStandIn();

async function signUp() {
  const login = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
  await api.call(accountsApi.signUp, login);
  return { ...login, code: await api.lastCodeFor(login.email) };
}

async function newAccount() {
  const login = await signUp();
  return { ...login, ...(await api.call(accountsApi.confirm, login)) };
}

const anotherCode = code => String((Number(code) + 1) % 1e6).padStart(6, '0');
const statusOfMe = async token => (await api.as(token).attempt(accountsApi.me)).status;

describe('sign-up', () => {
  test('makes an owner whatever the body says, from input as people type it', async () => {
    const password = 'correct horse';
    const created = await api.attempt(accountsApi.signUp, {
      email: ' Ａｋｉ@Example.COM ',
      password,
      role: 'agency',
      language: 'es',
    });
    expect(created.status).toBe(201);
    expect(await api.mailTo('aki@example.com')).toMatchObject([
      { subject: 'Confirma tu dirección en Shopbell' },
    ]);

    const code = (await api.lastCodeFor('aki@example.com')).replace(/^.../, ' $& ');
    const { user } = await api.call(accountsApi.confirm, {
      email: 'AKI@example.com',
      password,
      code,
    });
    expect(user).toMatchObject({ email: 'aki@example.com', role: 'owner', language: 'es' });
  });

  test('gives no session until the address is confirmed', async () => {
    const answer = await api.attempt(accountsApi.logIn, await signUp());
    expect(answer).toMatchObject({ status: 403, body: { code: 'email_unconfirmed' } });
  });

  test('answers alike for a known address, and leaves its password alone', async () => {
    const { email, password } = await newAccount();
    const again = await api.attempt(accountsApi.signUp, { email, password: 'a stranger’s choice' });
    expect(again).toEqual({ status: 201, body: { email } });
    expect((await api.attempt(accountsApi.logIn, { email, password })).status).toBe(200);
  });

  test('never confirms a password that a stranger set for the address', async () => {
    const { email, password } = await signUp();
    await api.call(accountsApi.signUp, { email, password: 'a stranger’s choice' });
    await api.attempt(accountsApi.confirm, { email, password, code: await api.lastCodeFor(email) });
    expect(
      (await api.attempt(accountsApi.logIn, { email, password: 'a stranger’s choice' })).status,
    ).toBe(403);
  });

  test('names each bad field', async () => {
    const { status, body } = await api.attempt(accountsApi.signUp, {
      email: 'aki',
      password: 'short',
    });
    expect(status).toBe(422);
    expect(body.fields).toEqual({
      email: 'Enter an address like name@example.com.',
      password: 'Use at least 8 characters.',
    });
  });

  test('says so when the mail cannot be sent, and can be tried again', async () => {
    const login = { email: 'unlucky@example.com', password: 'correct horse' };
    await api.addFault({ target: 'smtp', times: 1 });
    expect((await api.attempt(accountsApi.signUp, login)).body.code).toBe('mail_failed');
    await api.call(accountsApi.signUp, login);
    expect(await api.mailTo(login.email)).toHaveLength(1);
  });
});

describe('a mailed code', () => {
  test('works once', async () => {
    expect((await api.attempt(accountsApi.confirm, await newAccount())).body.code).toBe(
      'wrong_code',
    );
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong guesses answers %i', async (guesses, status) => {
    const login = await signUp();
    const wrong = { ...login, code: anotherCode(login.code) };
    await Promise.all(
      Array.from({ length: guesses }, () => api.attempt(accountsApi.confirm, wrong)),
    );
    expect((await api.attempt(accountsApi.confirm, login)).status).toBe(status);
  });

  test('expires, and a new one can be sent', async () => {
    const login = await signUp();
    standIn.clock.hold(standIn.clock.after(15 * MINUTE));
    expect((await api.attempt(accountsApi.confirm, login)).status).toBe(422);
    await api.call(accountsApi.resendCode, login);
    const code = await api.lastCodeFor(login.email);
    expect((await api.attempt(accountsApi.confirm, { ...login, code })).status).toBe(200);
  });
});

describe('login and reset', () => {
  test('do not reveal whether an address exists', async () => {
    const { email } = await newAccount();
    const unknown = 'nobody@example.com';
    expect(await api.attempt(accountsApi.logIn, { email: unknown, password: 'wrong' })).toEqual(
      await api.attempt(accountsApi.logIn, { email, password: 'wrong' }),
    );
    await api.addFault({ target: 'smtp' });
    for (const address of [email, unknown]) {
      expect(await api.attempt(accountsApi.requestReset, { email: address })).toEqual({
        status: 200,
        body: { email: address },
      });
    }
  });

  test('a reset changes the password and logs every other device out', async () => {
    const { email, password, accessToken } = await newAccount();
    await api.call(accountsApi.requestReset, { email });
    const renewed = await api.call(accountsApi.setNewPassword, {
      email,
      code: await api.lastCodeFor(email),
      password: 'battery staple',
    });
    expect([await statusOfMe(accessToken), await statusOfMe(renewed.accessToken)]).toEqual([
      401, 200,
    ]);
    expect((await api.attempt(accountsApi.logIn, { email, password })).status).toBe(401);
  });

  test('guessing at one account is cut off', async () => {
    const guess = () =>
      api.attempt(accountsApi.logIn, { email: 'target@example.com', password: 'guess' });
    const answers = await Promise.all(Array.from({ length: 25 }, guess));
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(5);
  });
});

describe('a session', () => {
  const refresh = refreshToken => api.attempt(accountsApi.refresh, { refreshToken });

  test('repeats a refresh whose answer was lost, once', async () => {
    const { refreshToken } = await newAccount();
    const lost = await refresh(refreshToken);
    const repeated = await refresh(refreshToken);
    expect(await statusOfMe(repeated.body.accessToken)).toBe(200);
    expect((await refresh(refreshToken)).status).toBe(401);
    expect((await refresh(lost.body.refreshToken)).status).toBe(401);
    expect((await refresh(repeated.body.refreshToken)).status).toBe(200);
  });

  test('fails on its next call after logout', async () => {
    const { accessToken, refreshToken } = await newAccount();
    await api.as(accessToken).call(accountsApi.logOut);
    expect(await statusOfMe(accessToken)).toBe(401);
    expect((await refresh(refreshToken)).status).toBe(401);
  });
});

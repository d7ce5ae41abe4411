import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { callApi } from './http';
import { keepSession, restoreSession, session } from './session';

const aki = { user: { id: 'aki' }, accessToken: 'stale', refreshToken: 'first' };
const renewed = { accessToken: 'fresh', refreshToken: 'second' };
const unauthenticated = new AxiosError('', '', null, null, {
  status: 401,
  data: { code: 'unauthenticated' },
});

let requests;

/** A server that takes only the fresh token, and answers a refresh as told. */
function serve(onRefresh) {
  axios.defaults.adapter = async request => {
    requests.push(request);
    if (request.url.endsWith('/auth/refresh')) return { data: await onRefresh() };
    if (request.headers.Authorization === 'Bearer fresh') return { data: { id: 'aki' } };
    throw unauthenticated;
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  requests = [];
  onlineManager.setOnline(true);
  await keepSession(aki);
});

test('five simultaneous 401s cause one refresh, whose tokens reach the keychain', async () => {
  serve(() => renewed);
  const answers = await Promise.all(Array.from({ length: 5 }, () => callApi(accountsApi.me, {})));
  expect(answers).toEqual(Array(5).fill({ id: 'aki' }));
  expect(requests.filter(({ url }) => url.endsWith('/auth/refresh'))).toHaveLength(1);
  await restoreSession();
  expect(session.get()).toMatchObject(renewed);
});

test('a refused refresh ends the session', async () => {
  serve(() => Promise.reject(unauthenticated));
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ status: 401 });
  expect(session.get()).toBeNull();
});

test('a refresh that fails for want of a network logs nobody out', async () => {
  serve(() => Promise.reject(new AxiosError('', AxiosError.ERR_NETWORK)));
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ code: 'unreachable' });
  expect([session.get(), onlineManager.isOnline()]).toEqual([aki, false]);
});

test('a call is not repeated for someone who logged in meanwhile', async () => {
  const mei = { user: { id: 'mei' }, accessToken: 'fresh', refreshToken: 'hers' };
  serve(() => keepSession(mei).then(() => renewed));
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ status: 401 });
  expect(session.get()).toEqual(mei);
});

test('a dead proxy is left, with its user logged in and its call not repeated', async () => {
  await keepSession({ ...aki, proxy: { id: 'ended', accessToken: 'proxied' } });
  serve(() => renewed);
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ status: 401 });
  expect(requests.map(({ headers }) => headers.Authorization)).toEqual(['Bearer proxied']);
  await restoreSession();
  expect(session.get()).toEqual(aki);
});

test('a call is given 20 seconds, and its timing out does not mean offline', async () => {
  serve(() => Promise.reject(new AxiosError('', AxiosError.ETIMEDOUT)));
  await expect(callApi(accountsApi.me, {})).rejects.toMatchObject({ code: 'timeout' });
  expect([requests[0].timeout, onlineManager.isOnline()]).toEqual([20_000, true]);
});

import { timeoutManager } from '@tanstack/react-query';
import { configure, render, screen, waitFor } from '@testing-library/react-native/pure';
import axios from 'axios';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { App } from '../../App';
import { StandInClient } from '../../dev/stand-in/client';
import { spawnServer } from '../../dev/stand-in/spawn-server';
import { TEST_PASSWORD } from '../../dev/stand-in/test-logins';
import { i18n } from '../../i18n';
import { dropSession } from '../../services/session';
import { signInThrough } from '../../services/signIn';

let openRequests = 0;

/** Points the app at this file's own seeded stand-in, and fails any test that writes to the console. */
export function ownSeededStandIn() {
  const standIn = { api: undefined };
  const logged = [];
  let server;

  configure({ asyncUtilTimeout: 60_000 });
  // The cache's timers run for days, and would keep Jest from ending.
  timeoutManager.setTimeoutProvider({
    setTimeout: (run, delay) => setTimeout(run, delay).unref(),
    setInterval: (run, delay) => setInterval(run, delay).unref(),
    clearTimeout,
    clearInterval,
  });
  const send = axios.getAdapter('fetch');
  axios.defaults.adapter = request => {
    openRequests++;
    return send(request).finally(() => openRequests--);
  };

  beforeAll(async () => {
    // A real server answers in its own time, outside any `act`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    // NativeWind warns through `log`.
    for (const level of ['error', 'warn', 'log'] as const)
      jest.spyOn(console, level).mockImplementation((...parts) => logged.push(parts.join(' ')));
    server = await spawnServer(
      ['--liftoff-only', 'dev/run.mjs', 'dev/stand-in/main.ts', '--port', '0'],
      /stand-in is listening on (\S+)/,
    );
    jest.requireMock('../../config').serverUrl = server.url;
    standIn.api = new StandInClient(server.url);
  }, 240_000);
  afterEach(() => expect(logged.splice(0)).toEqual([]));
  afterAll(() => server?.stop());
  return standIn;
}

/** Keeps the whole app mounted for the tests of a `describe` block. */
export function openApp(login?: { email: string }) {
  beforeAll(async () => {
    if (login)
      await signInThrough(accountsApi.logIn, { email: login.email, password: TEST_PASSWORD });
    render(<App />);
    await screen.findAllByRole('heading');
  });
  afterAll(async () => {
    screen.unmount();
    await dropSession();
  });
}

/** Waits until the screen in front has loaded all that it asks for, and shows this text. */
export async function expectLoadedWith(text: string) {
  await waitFor(() => {
    expect(openRequests).toBe(0);
    expect(screen.queryAllByLabelText(i18n.t('common.loading')).length).toBe(0);
    expect(screen.queryAllByText(text, { exact: false }).length).toBeGreaterThan(0);
  });
  expect(screen.queryAllByText(i18n.t('common.couldNotLoad')).length).toBe(0);
  expect(stringsOutsideText(screen.toJSON())).toEqual([]);
}

/** A browser shows these, but a phone does not. */
function stringsOutsideText(node): string[] {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(stringsOutsideText);
}

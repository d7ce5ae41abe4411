import { useSyncExternalStore } from 'react';
import { accountsApi } from '@shopbell/shared/api/accounts';
import { callApi } from '../../services/http';
import { dropSession, session } from '../../services/session';
import { signInThrough } from '../../services/signIn';
import { TEST_PASSWORD, testLogins } from '../stand-in/test-logins';

async function switchTo(email: string): Promise<void> {
  if (session.get()) await Promise.allSettled([callApi(accountsApi.logOut, {})]);
  await dropSession();
  await signInThrough(accountsApi.logIn, { email, password: TEST_PASSWORD });
}

export function Logins() {
  const user = useSyncExternalStore(session.subscribe, session.get)?.user;
  return (
    <section>
      <h2>Test logins</h2>
      <p>
        Click one, or type it with <code>{TEST_PASSWORD}</code>
      </p>
      {Object.values(testLogins).map(({ email, who }) => (
        <button
          key={email}
          className="login"
          aria-current={email === user?.email}
          onClick={() => void switchTo(email)}
        >
          <strong>{who}</strong>
          {email}
        </button>
      ))}
    </section>
  );
}

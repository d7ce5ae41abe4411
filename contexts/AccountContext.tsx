import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useMemo, useState, type PropsWithChildren } from 'react';
import { createCache } from '../services/cache';
import { session, type Session } from '../services/session';
import { openProxyStorage, openUserStorage, type UserStorage } from '../services/storage';
import { required } from '../utils/required';

type Identity = Pick<Session, 'user' | 'proxy'>;

interface Account extends Identity {
  storage: UserStorage;
  /** An agency's user who is not acting as a shop. */
  inConsole: boolean;
}

const AccountContext = createContext<Account | undefined>(undefined);

export const useAccount = () => required(useContext(AccountContext), 'AccountProvider');

/** Key it by the proxy or else the user, so that each starts with a cache and storage of its own. */
export function AccountProvider({ user, proxy, children }: PropsWithChildren<Identity>) {
  const [storage] = useState(() =>
    proxy ? openProxyStorage(user.id, proxy.shopId) : openUserStorage(user.id),
  );
  const [cache] = useState(() =>
    createCache(storage.cache, () => !proxy && session.get()?.user.id === user.id),
  );
  const account = useMemo(
    () => ({ user, proxy, storage, inConsole: Boolean(user.agencyId) && !proxy }),
    [user, proxy, storage],
  );
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>
    </AccountContext>
  );
}

import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import type { User } from '@shopbell/shared/api/accounts';
import { createCache } from '../services/cache';
import { session } from '../services/session';
import { openUserStorage, type UserStorage } from '../services/storage';
import { required } from '../utils/required';

const AccountContext = createContext<{ user: User; storage: UserStorage } | undefined>(undefined);

export const useAccount = () => required(useContext(AccountContext), 'AccountProvider');

/** Give it the user's id as its key, so that each login starts with a cache and storage of its own. */
export function AccountProvider({ user, children }: { user: User; children: ReactNode }) {
  const [storage] = useState(() => openUserStorage(user.id));
  const [cache] = useState(() =>
    createCache(storage.cache, () => session.get()?.user.id === user.id),
  );
  const account = useMemo(() => ({ user, storage }), [user, storage]);
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider {...cache}>{children}</PersistQueryClientProvider>
    </AccountContext>
  );
}

import { useAccount } from '../../contexts/AccountContext';
import { linkReturn } from '../../services/linkReturn';
import { dropSession } from '../../services/session';
import { clearUserStorage } from '../../services/storage';

/** Gives a function that leaves nothing of the user on this phone. */
export function useClearDevice() {
  const { storage } = useAccount();
  return async () => {
    await Promise.all([dropSession(), clearUserStorage(storage)]);
    linkReturn.set(null);
  };
}

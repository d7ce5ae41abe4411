import type * as phone from '../../../../../services/native/vault';

export const vault: typeof phone.vault = {
  read: () => Promise.resolve(localStorage.getItem('vault')),
  write: secret => Promise.resolve(localStorage.setItem('vault', secret)),
  erase: () => Promise.resolve(localStorage.removeItem('vault')),
};

import { clearUserStorage, openUserStorage } from './storage';

test('a save that comes after logout leaves nothing, and the next login saves again', async () => {
  const loggedOut = openUserStorage('owner');
  await clearUserStorage(loggedOut);
  await loggedOut.unsynced.setItem('reply:1', 'late');
  expect(await loggedOut.unsynced.getAllKeys()).toEqual([]);

  const next = openUserStorage('owner');
  await next.unsynced.setItem('reply:2', 'new');
  expect(await next.unsynced.getAllKeys()).toEqual(['reply:2']);
});

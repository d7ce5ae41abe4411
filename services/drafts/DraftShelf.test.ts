import { QueryClient } from '@tanstack/react-query';
import axios from 'axios';
import { session } from '../session';
import { openProxyStorage } from '../storage';
import { DraftShelf } from './DraftShelf';

test('a save that outlasts its proxy goes no further under the next login', async () => {
  session.set({ user: { id: 'agent' }, proxy: { id: 'visit', accessToken: 'proxied' } });
  const device = openProxyStorage('agent', 'suzuya').unsynced;
  const { keeper } = new DraftShelf(device, new QueryClient()).open('review');
  const tokensUsed = [];
  axios.defaults.adapter = async ({ headers, data }) => {
    tokensUsed.push(headers.Authorization);
    keeper.type({ text: 'Merci beaucoup', lang: 'fr' });
    session.set({ user: { id: 'owner' }, accessToken: 'owned' });
    return { data: { ...JSON.parse(data), version: 1 } };
  };

  keeper.type({ text: 'Merci', lang: 'fr' });
  await keeper.save();
  await keeper.save();
  expect(tokensUsed).toEqual(['Bearer proxied']);
  expect(await device.getItem('reply:review')).toContain('Merci beaucoup');
  expect(await openProxyStorage('agent', 'kissa').unsynced.getAllKeys()).toEqual([]);
});

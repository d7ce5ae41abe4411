import { Linking } from 'react-native';
import { linkReturn, watchLinkReturns } from './linkReturn';
import { afterDiscarding, noteUnsaved } from './unsavedForms';

test('the return from Google waits for leave to discard an unsaved form', () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  watchLinkReturns();
  const discard = jest.fn();
  noteUnsaved({ discard });

  const [, onLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
  onLink({ url: 'shopbell://link?shopId=suzuya&ticket=once' });
  expect(linkReturn.get()).toBeNull();
  expect(discard).not.toHaveBeenCalled();

  afterDiscarding.get()();
  expect(linkReturn.get()).toMatchObject({ shopId: 'suzuya', ticket: 'once' });
  expect(discard).toHaveBeenCalled();
});

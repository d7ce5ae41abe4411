import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { downloadFile } from './download';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  fs: { dirs: { CacheDir: '/cache' } },
  ios: { openDocument: jest.fn() },
  android: { actionViewIntent: jest.fn() },
  MediaCollection: { copyToMediaStore: jest.fn() },
}));

const open = Platform.select({
  ios: BlobUtil.ios.openDocument,
  android: BlobUtil.android.actionViewIntent,
});

function downloadAnswering(status, body?) {
  open.mockClear();
  BlobUtil.config.mockReturnValue({
    fetch: async () => ({ info: () => ({ status }), json: () => body }),
  });
  return downloadFile(surveysApi.export, { surveyId: 'a' }, { title: '../昼/夜 #1?', kind: 'csv' });
}

test('a file is handed to the phone under a name that is safe in a path', async () => {
  await downloadAnswering(200);
  expect(open.mock.calls[0][0]).toBe('/cache/昼 夜 1.csv');
});

test('a refusal is reported, and never opened as the file', async () => {
  const refusal = { code: 'not_permitted', message: 'Not permitted' };
  await expect(downloadAnswering(403, refusal)).rejects.toMatchObject(refusal);
  expect(open).not.toHaveBeenCalled();
});

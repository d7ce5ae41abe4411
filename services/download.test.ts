import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { surveysApi } from '@shopbell/shared/api/surveys';
import { downloadFile } from './download';

const PATH = '/cache/downloads/昼 夜 1.csv';

function downloadAnswering(status, body?) {
  BlobUtil.config.mockReturnValue({
    fetch: async () => ({ info: () => ({ status }), json: () => body }),
  });
  return downloadFile(surveysApi.export, { surveyId: 'a' }, { title: '../昼/夜 #1?', kind: 'csv' });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('a file is handed to the phone under a name that is safe in a path', async () => {
  await downloadAnswering(200);
  expect(BlobUtil.ios.presentPreview).toHaveBeenCalledWith(PATH);
});

test.each([
  { level: 28, copies: 0 },
  { level: 29, copies: 1 },
])('Android API $level opens it, with $copies in Downloads', async ({ level, copies }) => {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  await downloadAnswering(200);
  expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledTimes(copies);
  expect(BlobUtil.android.actionViewIntent).toHaveBeenCalledWith(PATH, 'text/csv', '昼 夜 1.csv');
});

test('a refusal is reported, and never opened as the file', async () => {
  const refusal = { code: 'not_permitted', message: 'Not permitted' };
  await expect(downloadAnswering(403, refusal)).rejects.toMatchObject(refusal);
  expect(BlobUtil.ios.presentPreview).not.toHaveBeenCalled();
});

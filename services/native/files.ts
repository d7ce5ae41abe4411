import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

export interface FileRequest {
  url: string;
  headers: Record<string, string>;
  timeout: number;
  name: string;
  mimeType: string;
}

export interface FetchedFile {
  status: number;
  /** The body of a refusal. */
  json: () => Promise<unknown>;
  saveAndShare: () => Promise<void>;
}

/** From this Android version on, an app may add to Downloads without a permission. */
const SCOPED_STORAGE = 29;

const folder = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

async function saveAndShare(path: string, { name, mimeType }: FileRequest): Promise<void> {
  // The preview has the system's buttons to save, print and share.
  if (Platform.OS !== 'android') return BlobUtil.ios.presentPreview(path);
  if (Platform.Version >= SCOPED_STORAGE)
    await BlobUtil.MediaCollection.copyToMediaStore(
      { name, mimeType, parentFolder: '' },
      'Download',
      path,
    );
  await BlobUtil.android.actionViewIntent(path, mimeType, name);
}

export const files = {
  /** Rejects only if no answer comes. */
  async fetch(request: FileRequest): Promise<FetchedFile> {
    const { url, headers, timeout, name } = request;
    const path = `${folder}/${name}`;
    const response = await BlobUtil.config({ path, timeout }).fetch('GET', url, headers);
    return {
      status: response.info().status,
      json: () => Promise.resolve<unknown>(response.json()),
      saveAndShare: () => saveAndShare(path, request),
    };
  },

  /** Copies that the person has saved elsewhere stay. */
  clear: async (): Promise<void> => {
    if (await BlobUtil.fs.exists(folder)) await BlobUtil.fs.unlink(folder);
  },
};

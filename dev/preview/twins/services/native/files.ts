import type * as phone from '../../../../../services/native/files';

export const files: typeof phone.files = {
  async fetch({ url, headers, timeout, name }) {
    const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeout) });
    return {
      status: response.status,
      json: () => response.json(),
      async saveAndShare() {
        const href = URL.createObjectURL(await response.blob());
        Object.assign(document.createElement('a'), { href, download: name }).click();
        URL.revokeObjectURL(href);
      },
    };
  },
  clear: () => Promise.resolve(),
};

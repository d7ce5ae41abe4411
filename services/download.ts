import { fillPath, type Endpoint, type ParamsOf } from '@shopbell/shared/api/endpoint';
import { serverUrl } from '../config';
import { CALL_TIMEOUT, failureOf, headersFor, withSession } from './http';
import { files } from './native/files';

const mimeTypes = { csv: 'text/csv', pdf: 'application/pdf' };

export type FileKind = keyof typeof mimeTypes;

const MAX_NAME = 50;

const toFileName = (title: string) =>
  Array.from(title.replace(/[^\p{L}\p{N}]+/gu, ' '))
    .slice(0, MAX_NAME)
    .join('')
    .trim() || 'Shopbell';

/** Fetches the file that an endpoint answers with, and hands it to the phone to save or share. */
export async function downloadFile<E extends Endpoint>(
  endpoint: E,
  params: ParamsOf<E>,
  { title, kind }: { title: string; kind: FileKind },
): Promise<void> {
  const request = {
    url: serverUrl + fillPath(endpoint.path, params).url,
    name: `${toFileName(title)}.${kind}`,
    mimeType: mimeTypes[kind],
    timeout: CALL_TIMEOUT,
  };
  const file = await withSession(async token => {
    const answer = await files
      .fetch({ ...request, headers: headersFor(token) })
      .catch(() => undefined);
    if (answer?.status === 200) return answer;
    throw failureOf(answer?.status ?? 0, await answer?.json().catch(() => undefined));
  });
  await file.saveAndShare();
}

import type { FastifyRequest } from 'fastify';
import { imageLimits, mediaErrors } from '@shopbell/shared/api/media';
import { AppError } from '../common/app-error';

function checkSize(bytes: number): void {
  if (bytes > imageLimits.megabytes * 2 ** 20) throw new AppError(mediaErrors.image_too_heavy);
}

/** A body that declares too many bytes is never read, and one that declares none only up to the limit. */
export async function readUpload({ headers, raw }: FastifyRequest): Promise<Buffer> {
  checkSize(Number(headers['content-length'] ?? 0));
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    size += chunk.length;
    checkSize(size);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

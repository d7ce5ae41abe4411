import type { LoggerService } from '@nestjs/common';
import { destination, pino, type Logger } from 'pino';
import { SECOND } from '@shopbell/shared/durations';

/** Keeps only what names an error: its other fields can hold tokens or query parameters. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** Writes JSON lines. Features use Nest's `Logger`, with a sentence or with `{ msg, err, ...ids }`. */
export class JsonLog implements LoggerService {
  private readonly output: Logger;

  constructor(level: string) {
    this.output = pino(
      { level, serializers: { err: describeError } },
      // In batches, since each write wakes a thread. What is left is written at exit.
      destination({ sync: false, minLength: 8192, periodicFlush: SECOND / 2 }),
    );
  }

  log(entry: unknown): void {
    this.output.info(entry);
  }

  warn(entry: unknown): void {
    this.output.warn(entry);
  }

  error(entry: unknown): void {
    this.output.error(entry);
  }
}

import { finished, PassThrough } from 'node:stream';
import {
  createParamDecorator,
  UseInterceptors,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { of, type Observable } from 'rxjs';
import { commonErrors } from '@shopbell/shared/api/errors';
import { AppError } from '../app-error';
import { reportFailure } from './error.filter';
import { requestOf } from './route';

/** Whoever is waiting for slow work. */
export interface Watcher<Progress> {
  /** Aborts when the connection closes. */
  signal: AbortSignal;
  /** Does nothing unless the caller asked for a stream. */
  report: (progress: Progress) => void;
}

const EVENT_STREAM = 'text/event-stream';

const watchers = new WeakMap<FastifyRequest, Watcher<unknown>>();

const toEvent = (name: 'progress' | 'result' | 'failure', data: unknown) =>
  `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;

function abortOnClose(reply: FastifyReply): AbortSignal {
  const closed = new AbortController();
  // Hanging up is the caller's doing, so it must not be logged as a fault of ours.
  finished(reply.raw, () => closed.abort(new AppError(commonErrors.bad_request)));
  return closed.signal;
}

class EventStreamInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, handler: CallHandler<unknown>): Observable<unknown> {
    const request = requestOf(context);
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    const events = request.headers.accept?.includes(EVENT_STREAM) ? new PassThrough() : undefined;
    watchers.set(request, {
      signal: abortOnClose(reply),
      report: progress => events?.write(toEvent('progress', progress)),
    });
    if (!events) return handler.handle();

    void reply.headers({
      'content-type': `${EVENT_STREAM}; charset=utf-8`,
      'cache-control': 'no-store, no-transform',
      'x-accel-buffering': 'no',
    });
    // A comment, which sends the headers on their way.
    events.write(':\n\n');
    handler.handle().subscribe({
      next: result => events.end(toEvent('result', result)),
      error: (error: unknown) => events.end(toEvent('failure', reportFailure(error, request))),
    });
    return of(events);
  }
}

/**
 * Lets a route answer a request that accepts server-sent events with `progress` events, then one
 * `result` or one `failure`. Any other request gets the plain answer.
 */
export const Streams = () => UseInterceptors(new EventStreamInterceptor());

/** The `Watcher` of a route that `Streams`. */
export const WatchedBy = createParamDecorator((_, context) => watchers.get(requestOf(context)));

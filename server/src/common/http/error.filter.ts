import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { EntityNotFoundError } from 'typeorm';
import { commonErrors, type ErrorBody } from '@shopbell/shared/api/errors';
import { matchDisplayLanguage } from '@shopbell/shared/languages';
import { AppError } from '../app-error';

function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const status =
    error instanceof HttpException
      ? error.getStatus()
      : ((error as Partial<FastifyError>).statusCode ?? 500);
  if (status === 404 || error instanceof EntityNotFoundError)
    return new AppError(commonErrors.not_found);
  if (status === 413) return new AppError(commonErrors.too_large);
  return new AppError(status < 500 ? commonErrors.bad_request : commonErrors.internal);
}

/** Logs a failure that is not the caller's fault, and gives the answer to send. */
export function reportFailure(
  error: unknown,
  request: FastifyRequest,
): { status: number; body: ErrorBody } {
  const failure = toAppError(error);
  const { status } = failure.kind;
  if (status >= 500)
    Logger.error({ msg: 'A request failed', route: request.routeOptions.url, err: error });
  const language =
    matchDisplayLanguage(request.headers['accept-language'] ?? '') ??
    request.caller?.language ??
    'en';
  return { status, body: failure.toBody(language) };
}

export function answerFailure(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, body } = reportFailure(error, request);
  void reply.status(status).send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const http = host.switchToHttp();
    answerFailure(error, http.getRequest(), http.getResponse());
  }
}

import { parse } from 'node:querystring';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { commonErrors } from '@shopbell/shared/api/errors';
import { surveyPages } from '@shopbell/shared/api/surveys';
import { AppError } from '../../common/app-error';

/** Reads the survey's HTML form as `{answers}`. Every other route still takes only JSON. */
@Injectable()
export class FormBodies implements OnModuleInit {
  constructor(private readonly host: HttpAdapterHost) {}

  onModuleInit(): void {
    this.host.httpAdapter
      .getInstance<FastifyInstance>()
      .addContentTypeParser<string>(
        'application/x-www-form-urlencoded',
        { parseAs: 'string' },
        ({ routeOptions }, body, done) =>
          routeOptions.url === surveyPages.submit.path
            ? done(null, { answers: { ...parse(body) } })
            : done(new AppError(commonErrors.bad_request)),
      );
  }
}

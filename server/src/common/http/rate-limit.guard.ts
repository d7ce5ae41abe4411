import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { commonErrors } from '@shopbell/shared/api/errors';
import { AppError } from '../app-error';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { SharedLimiter } from '../security/shared-limiter';
import { declarationOf, inputOf, requestOf, type RateTier } from './route';

const perMinute = (points: number) => new RateLimiterMemory({ points, duration: 60 });

@Injectable()
export class RateLimitGuard implements CanActivate {
  private readonly byCaller: Record<RateTier | 'standard', RateLimiterAbstract>;

  // Guesses at one account and mail to one inbox can come from many network addresses.
  private readonly byEmail: Record<'credentials' | 'mail', SharedLimiter>;

  constructor(settings: Settings, database: Database) {
    this.byEmail = {
      credentials: new SharedLimiter(database, 'guesses', 20, 300),
      mail: new SharedLimiter(database, 'mail', 6, 3600),
    };
    const signIns = new SharedLimiter(database, 'sign-ins', settings.SIGN_INS_PER_MINUTE, 60);
    this.byCaller = {
      standard: perMinute(settings.REQUESTS_PER_MINUTE),
      ai: new SharedLimiter(database, 'ai', settings.AI_REQUESTS_PER_MINUTE, 60),
      credentials: signIns,
      mail: signIns,
      survey: perMinute(settings.SURVEY_ANSWERS_PER_MINUTE),
    };
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = requestOf(context);
    const tier = declarationOf(context.getHandler())?.rate ?? 'standard';
    const who = request.caller?.userId ?? request.ip;
    await this.spend(this.byCaller[tier], who, context);
    if (tier === 'credentials' || tier === 'mail') {
      const { email = who } = (inputOf(context) ?? {}) as { email?: string };
      await this.spend(this.byEmail[tier], email, context);
    }
    return true;
  }

  private spend(
    limiter: RateLimiterAbstract,
    key: string,
    context: ExecutionContext,
  ): Promise<unknown> {
    return limiter.consume(key).catch((refusal: unknown) => {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      void context
        .switchToHttp()
        .getResponse<FastifyReply>()
        .header('retry-after', Math.ceil(refusal.msBeforeNext / 1000));
      throw new AppError(commonErrors.rate_limited);
    });
  }
}

import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { commonErrors } from '@shopbell/shared/api/errors';
import { AppError } from '../app-error';
import { Settings } from '../config/settings';
import { declarationOf, inputOf, requestOf, type RateTier } from './route';

const perMinute = (points: number) => new RateLimiterMemory({ points, duration: 60 });

@Injectable()
export class RateLimitGuard implements CanActivate {
  private readonly byCaller: Record<RateTier | 'standard', RateLimiterMemory>;

  // Guesses at one account and mail to one inbox can come from many network addresses.
  private readonly byEmail = {
    credentials: new RateLimiterMemory({ points: 20, duration: 300 }),
    mail: new RateLimiterMemory({ points: 6, duration: 3600 }),
  };

  constructor(settings: Settings) {
    const signIns = perMinute(settings.SIGN_INS_PER_MINUTE);
    this.byCaller = {
      standard: perMinute(settings.REQUESTS_PER_MINUTE),
      ai: perMinute(settings.AI_REQUESTS_PER_MINUTE),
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
    limiter: RateLimiterMemory,
    key: string,
    context: ExecutionContext,
  ): Promise<unknown> {
    return limiter.consume(key).catch(({ msBeforeNext }: RateLimiterRes) => {
      void context
        .switchToHttp()
        .getResponse<FastifyReply>()
        .header('retry-after', Math.ceil(msBeforeNext / 1000));
      throw new AppError(commonErrors.rate_limited);
    });
  }
}

import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { commonErrors } from '@shopbell/shared/api/errors';
import { AccessTokens, type TokenClaims } from '../accounts/access-tokens';
import { AppError } from '../common/app-error';
import type { AccessRule, ShopOwned } from '../common/http/access';
import { declarationOf, inputOf, requestOf } from '../common/http/route';
import { admit } from './admit';
import { StandingService } from './standing.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly tokens: AccessTokens,
    private readonly standings: StandingService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const rule = declarationOf(context.getHandler())?.access;
    if (!rule) throw new AppError(commonErrors.not_permitted);
    if (rule.who === 'anyone') return true;

    const request = requestOf(context);
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const claims = this.tokens.read(token);
    if (!claims) throw new AppError(commonErrors.unauthenticated);

    const standing = await this.standingFor(rule, claims, context);
    if (!standing) throw new AppError(commonErrors.unauthenticated);

    request.caller = admit(rule, standing);
    if (!request.caller) throw new AppError(commonErrors.not_permitted);
    return true;
  }

  private standingFor(rule: AccessRule, claims: TokenClaims, context: ExecutionContext) {
    if (rule.who === 'listener') return this.standings.observe(claims);
    if (rule.who !== 'shop') return this.standings.resolve(claims, null);
    return this.standings.resolve(claims, subjectId(context, rule.through), rule.through);
  }
}

/** A malformed id names nothing, and is refused like a stranger's. */
function subjectId(context: ExecutionContext, through?: ShopOwned): string | null {
  const params = requestOf(context).params as Record<string, string>;
  const id = through
    ? Object.values(params)[0]
    : (params.shopId ?? (inputOf(context) as { shopId?: string }).shopId);
  return id && isUUID(id, 'loose') ? id : null;
}

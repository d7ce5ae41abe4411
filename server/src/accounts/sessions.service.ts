import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import type { SignInAttempt, Tokens } from '@shopbell/shared/api/accounts';
import { commonErrors } from '@shopbell/shared/api/errors';
import { DAY } from '@shopbell/shared/durations';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import { fingerprint, randomToken } from '../common/security/tokens';
import { AccessTokens } from './access-tokens';
import { SessionEntity } from './entities/session.entity';

const IDLE_LIFETIME = 90 * DAY;

export type Device = Pick<SignInAttempt, 'deviceId' | 'deviceName'>;

@Injectable()
export class SessionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
  ) {}

  /** Replaces any earlier session of this user on the same device. */
  async open(
    userId: string,
    { deviceId = randomUUID(), deviceName = '' }: Device,
  ): Promise<Tokens> {
    const refreshToken = randomToken();
    const now = this.clock.now();
    const sessions = this.database.repository(SessionEntity);
    await sessions.delete({ userId, deviceId });
    const session = await sessions.save({
      userId,
      deviceId,
      deviceName,
      refreshHash: fingerprint(refreshToken),
      refreshedAt: now,
      createdAt: now,
    });
    return { accessToken: this.accessTokens.issue({ sessionId: session.id }), refreshToken };
  }

  async refresh(presented: string): Promise<Tokens> {
    const refreshToken = randomToken();
    const [session] = await this.database.rows<{ id: string }>(
      `UPDATE sessions
       SET "previousRefreshHash" = CASE WHEN "refreshHash" = $1 THEN $1 END, "refreshHash" = $2, "refreshedAt" = $3
       WHERE $1 IN ("refreshHash", "previousRefreshHash") AND "refreshedAt" >= $4
       RETURNING id`,
      [
        fingerprint(presented),
        fingerprint(refreshToken),
        this.clock.now(),
        this.clock.before(IDLE_LIFETIME),
      ],
    );
    if (!session) throw new AppError(commonErrors.unauthenticated);
    return { accessToken: this.accessTokens.issue({ sessionId: session.id }), refreshToken };
  }

  async close(sessionId: string): Promise<void> {
    await this.database.repository(SessionEntity).delete({ id: sessionId });
  }

  async closeAll(userId: string): Promise<void> {
    await this.database.repository(SessionEntity).delete({ userId });
  }

  async closeIdle(): Promise<void> {
    await this.database
      .repository(SessionEntity)
      .delete({ refreshedAt: LessThan(this.clock.before(IDLE_LIFETIME)) });
  }
}

import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { DAY } from '@shopbell/shared/durations';
import { StaffGrantEntity } from '../../server/src/access/entities/staff-grant.entity';
import { AccessTokens } from '../../server/src/accounts/access-tokens';
import { SessionEntity } from '../../server/src/accounts/entities/session.entity';
import { UserEntity } from '../../server/src/accounts/entities/user.entity';
import type { StandIn } from './stand-in';
import { TEST_PASSWORD } from './test-logins';

const passwordHash = hash(TEST_PASSWORD);
const FAR_FUTURE = new Date('2999-01-01');

interface TestUser {
  userId: string;
  email: string;
  token: string;
}

/** A confirmed user with the test password, and a token that outlives any change of the clock. */
export async function addTestUser(
  { app, database, clock }: StandIn,
  fields: Partial<UserEntity> = {},
): Promise<TestUser> {
  const { id: userId, email } = await database.repository(UserEntity).save({
    email: `${fields.role ?? 'owner'}-${randomUUID().slice(0, 8)}@shopbell.test`,
    passwordHash: await passwordHash,
    role: 'owner',
    language: 'ja',
    confirmedAt: clock.now(),
    createdAt: clock.now(),
    ...fields,
  });
  const session = await database.repository(SessionEntity).save({
    userId,
    deviceId: randomUUID(),
    deviceName: 'Test token',
    refreshHash: randomUUID(),
    refreshedAt: FAR_FUTURE,
    createdAt: clock.now(),
  });
  return {
    userId,
    email,
    token: app.get(AccessTokens).issue({ sessionId: session.id }, 365 * DAY),
  };
}

export async function addTestStaff(
  standIn: StandIn,
  grant: Pick<StaffGrantEntity, 'shopId' | 'permissions'>,
  fields: Partial<UserEntity> = {},
): Promise<TestUser> {
  const user = await addTestUser(standIn, { role: 'staff', ...fields });
  await standIn.database.repository(StaffGrantEntity).save({ ...grant, userId: user.userId });
  return user;
}

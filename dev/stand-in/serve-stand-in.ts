import 'reflect-metadata';
import { UserEntity } from '../../server/src/accounts/entities/user.entity';
import { Worker } from '../../server/src/common/jobs/worker';
import { seed } from '../seed/seed';
import { settingsFromEnvironment } from './environment';
import type { StandIn } from './stand-in';
import { startStandIn, type RunningStandIn } from './start-stand-in';
import { TEST_PASSWORD, TEST_TOKEN, testLogins } from './test-logins';
import { addTestUser } from './test-users';

const PASSED_ON = /^(AI_\w+|DATABASE_URL|OAUTH_RETURN_URL|LOG_LEVEL)$/;

/** The stand-in as people run it: seeded, sweeping on schedule, and printing its logins and mail. */
export async function serveStandIn(
  settings: Record<string, string>,
  { seeded = true } = {},
): Promise<RunningStandIn> {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
  const standIn = await startStandIn({ ...settingsFromEnvironment(PASSED_ON), ...settings });

  // Whoever waits for /health must not find the data half there.
  standIn.faults.add({ target: 'api', status: 503 });
  if (seeded) await seed(standIn);
  await acceptTestToken(standIn);
  await standIn.app.get(Worker).scheduleSweeps();
  standIn.faults.clear();

  standIn.smtp.onMail = ({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`);
  if (seeded) printLogins();
  console.log(`Test token: ${TEST_TOKEN}`);
  return standIn;
}

/** Swaps the fixed token for a real one before the server, which knows nothing of it, sees it. */
async function acceptTestToken(standIn: StandIn): Promise<void> {
  const kyotoOwner = await standIn.database
    .repository(UserEntity)
    .findOneBy({ email: testLogins.kyoto.email });
  const { token } = await addTestUser(standIn, kyotoOwner ?? {});
  standIn.http.server.prependListener('request', ({ headers }) => {
    if (headers.authorization === `Bearer ${TEST_TOKEN}`) headers.authorization = `Bearer ${token}`;
  });
}

function printLogins(): void {
  console.log(`Test logins, each with the password ${TEST_PASSWORD}`);
  for (const { email, who } of Object.values(testLogins))
    console.log(`  ${email.padEnd(24)}${who}`);
}

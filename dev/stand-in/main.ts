import { parseArgs } from 'node:util';
import { startStandIn } from './start-stand-in';

const { values } = parseArgs({
  options: { port: { type: 'string', default: '3000' }, 'no-seed': { type: 'boolean' } },
});
const { DATABASE_URL, AI_BASE_URL, AI_MODEL, AI_API_KEY, OAUTH_RETURN_URL, LOG_LEVEL } =
  process.env;

const standIn = await startStandIn({
  PORT: values.port,
  DATABASE_URL,
  AI_BASE_URL,
  AI_MODEL,
  AI_API_KEY,
  OAUTH_RETURN_URL,
  LOG_LEVEL,
});
standIn.smtp.onMail = ({ to, subject, text }) =>
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

console.log(`The stand-in is listening on ${standIn.url}`);

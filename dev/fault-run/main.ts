// npm run fault-run [-- SHARE], where a share of 0.1 gives a tenth of the work and of the kills.
import 'reflect-metadata';
import { execSync } from 'node:child_process';
import { MINUTE } from '@shopbell/shared/durations';
import { killEmbedded } from './embedded';
import { weatherStorm } from './storm';

const LONGEST_RUN = 30 * MINUTE;

const share = Number(process.argv[2] ?? 1);
if (!(share >= 0.1 && share <= 1)) throw new Error('The share must be from 0.1 to 1.');
const scaled = (count: number) => Math.round(count * share);

// Whatever the run has started is stopped by an exit handler.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
setTimeout(() => {
  throw new Error('The run did not end in time.');
}, LONGEST_RUN);

execSync('npm run build -w server');
const reports = await Promise.all([
  weatherStorm({ shops: scaled(20), kills: scaled(20) }),
  killEmbedded(scaled(20)),
]);

for (const { title, figures } of reports) {
  console.log(`\n# ${title}`);
  console.table(figures);
}
const violations = reports.flatMap(report => report.violations);
console.log([`${violations.length} violations`, ...violations].join('\n'));
process.exit(violations.length > 0 ? 1 : 0);

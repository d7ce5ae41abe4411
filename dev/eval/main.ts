import { appendFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { settingsFromEnvironment } from '../stand-in/environment';
import { startStandIn } from '../stand-in/start-stand-in';
import { evaluate } from './evaluate';
import type { Figures } from './measures';
import { readRows } from './rows';
import type { Trial } from './trial';

const USAGE =
  'Usage: npm run eval -- REVIEWS.jsonl [--limit ROWS] [--out DRAFTS.jsonl] [--ungraded]';
const FAKE_MODEL =
  'the FAKE one, since AI_BASE_URL is not set. Its texts are canned: its figures for complaints, drafts and openings do not count.';

function readArguments() {
  const {
    values,
    positionals: [file],
  } = parseArgs({
    allowPositionals: true,
    options: { limit: { type: 'string' }, out: { type: 'string' }, ungraded: { type: 'boolean' } },
  });
  if (!file || !/^[1-9]\d*$/.test(values.limit ?? '1')) throw new Error(USAGE);
  return { ...values, rows: readRows(file), limit: Number(values.limit ?? Infinity) };
}

function toLine({ row, level, assessment, attempts, draft }: Trial): string {
  const failures = attempts.map(attempt => attempt.failures);
  const { verdict, complaintReason } = assessment;
  return `${JSON.stringify({ ...row, verdict, complaintReason, level, failures, draft })}\n`;
}

function print(report: Record<string, Figures>): void {
  for (const [title, figures] of Object.entries(report)) {
    console.log(`\n${title}`);
    for (const [name, value] of Object.entries(figures))
      console.log(`  ${name.padEnd(37)}${value}`);
  }
}

async function main(): Promise<void> {
  const { rows, limit, out, ungraded } = readArguments();
  if (out) writeFileSync(out, '', { flag: 'wx' });
  const model = settingsFromEnvironment(/^AI_/);
  const isReal = 'AI_BASE_URL' in model;
  if (isReal && !model.AI_MODEL) throw new Error('AI_BASE_URL also needs AI_MODEL.');
  console.log(`Model: ${isReal ? model.AI_MODEL : FAKE_MODEL}`);

  const onTrial = (trial: Trial) => {
    if (process.stderr.isTTY) process.stderr.write(`Line ${trial.row.line}\r`);
    if (out) appendFileSync(out, toLine(trial));
  };
  const standIn = await startStandIn(model);
  print(
    await evaluate(standIn, rows, { limit, graded: isReal && !ungraded, onTrial }).finally(() =>
      standIn.stop(),
    ),
  );
}

await main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});

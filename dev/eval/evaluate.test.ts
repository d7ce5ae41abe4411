import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ownStandIn } from '../../test/helpers/stand-in';
import { evaluate } from './evaluate';
import { readRows } from './rows';

const { standIn } = await ownStandIn();

const verdict = (verdict: string) => ({
  negativeWords: '',
  praised: [],
  criticised: [],
  reason: '',
  verdict,
});

test('every figure follows from what the model did', async () => {
  const rows = [
    { text: 'The room was dirty and nobody came to clean it.', stars: 4, complaint: true },
    { text: 'Wonderful food and very kind people.', stars: 5, complaint: false },
    { text: 'We waited an hour to check in and were never told why.', complaint: true },
  ].map((row, index) => ({ ...row, lang: 'en', line: index + 1 }));
  standIn.ai.script('review_verdict', ['complaint', 'clear', 'clear'].map(verdict));
  standIn.ai.script('review_reply', [
    'Thank you for telling us. We are sorry about the room.',
    'Thank you, [Customer Name].',
    'Thank you for staying with us. Do try our homemade breakfast next time.',
    'We are sorry, and will give you a refund.',
  ]);
  standIn.ai.script('reply_grade', [{ fitsStars: 'yes', answersReview: 'no' }, 'not JSON']);

  expect(await evaluate(standIn, rows, { graded: true })).toMatchObject({
    'End to end': { Imported: 3, Sent: 2, 'Received once, exactly as sent': '100.0% (2 of 2)' },
    'Language of the reviews': {
      Right: '100.0% (3 of 3)',
      'Right, under 25 characters': 'no cases',
    },
    Complaints: { Recall: '50.0% (1 of 2)', 'False alarms': '0.0% (0 of 1)' },
    Drafts: {
      'Passed the checks first time': '33.3% (1 of 3)',
      'Stored after retries': '66.7% (2 of 3)',
      'Failed checks, over all attempts': 'offer 3, placeholder 1',
    },
    'Drafts, model-labelled': {
      'Fit the stars': '100.0% (1 of 1)',
      'Answer what the review says': '0.0% (0 of 1)',
    },
    'Commonest opening': { 'In all drafts': '100.0% (2 of 2) "thank you for"' },
    Keywords: {
      'Drafts with any, at medium': '100.0% (1 of 1), 1 in all',
      'Stored over the cap': 0,
    },
  });
});

test.each([
  ['{"text": "Good"}\n\n{"text": 1}', 'Line 3: "text" must be a string'],
  ['\uFEFF{"text": "Good", "stars": 9}\r\n', 'Line 1: "stars" must be 1 to 5'],
  ['text,stars', 'Line 1: '],
  ['\n', 'holds no reviews'],
])('a file of %j is refused with its cause', (content, message) => {
  const folder = mkdtempSync(join(tmpdir(), 'shopbell-eval-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'rows.jsonl'), content);

  expect(() => readRows(join(folder, 'rows.jsonl'))).toThrow(message);
});

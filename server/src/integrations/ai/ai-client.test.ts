import 'reflect-metadata';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { FakeAi } from '../../../../dev/fakes/ai/fake-ai';
import { Unfinished } from '../../../../dev/fakes/ai/fake-task';
import { Faults } from '../../../../dev/fakes/faults';
import { Clock } from '../../common/clock';
import { Settings } from '../../common/config/settings';
import { AiClient } from './ai-client';
import { shape } from './shape';

const faults = new Faults();
const model = new FakeAi(faults, new Clock());
const address = await model.start();
beforeEach(() => (faults.clear(), model.reset()));
afterAll(() => model.stop());

const prompt = { task: 'greeting', instructions: 'Greet.', data: {} };
const moods = shape.record({ moods: shape.listOf(shape.oneOf(['glad', 'sad'])) });

function answering(answer, settings = {}) {
  model.script(prompt.task, [answer]);
  return new AiClient(Object.assign(new Settings(), address, settings));
}

test('streams the answer without the reasoning, and reports usage', async () => {
  const pieces = [];
  const client = answering('<think>What do they want?</think>\n\nHello there 🍜');
  const { text, usage } = await client.text(prompt, { onText: piece => pieces.push(piece) });
  expect([text, pieces.join('')]).toEqual(['Hello there 🍜', 'Hello there 🍜']);
  expect(Math.min(usage.promptTokens, usage.completionTokens)).toBeGreaterThan(0);
});

test('sends one token limit, under the name in the settings, and no temperature', async () => {
  await answering('Hi', { AI_TOKEN_LIMIT_FIELD: 'max_tokens' }).text(prompt);
  expect(Object.keys(model.requests[0].body).sort()).toEqual([
    'max_tokens',
    'messages',
    'model',
    'stream',
    'stream_options',
  ]);
});

test.each([
  [new Unfinished('Hel', 'length'), 'ai_cut_off'],
  [new Unfinished('Hello', 'content_filter: PROHIBITED_CONTENT'), 'ai_unusable'],
  ['<think>Hmm</think> ', 'ai_unusable'],
])('refuses %j', async (answer, code) => {
  await expect(answering(answer).text(prompt)).rejects.toThrow(code);
});

test('asks for a strict, named schema', async () => {
  const { value } = await answering('```json\n{"moods":["glad"]}\n```').structured(prompt, moods);
  expect(value).toEqual({ moods: ['glad'] });
  expect(model.requests[0].body.response_format.json_schema).toMatchObject({
    name: 'greeting',
    strict: true,
    schema: { type: 'object', required: ['moods'], additionalProperties: false },
  });
});

test.each(['Glad!', 'null', '{}', '{"moods":["cross"]}'])(
  'refuses the structure %s',
  async answer => {
    await expect(answering(answer).structured(prompt, moods)).rejects.toThrow('ai_unusable');
  },
);

test('tries once more after a passing fault, but not after a refusal', async () => {
  faults.add({ target: 'ai', status: 429, times: 1 });
  expect((await answering('Hi').text(prompt)).text).toBe('Hi');
  faults.add({ target: 'ai', status: 500, times: 2 });
  await expect(answering('Hi').text(prompt)).rejects.toThrow('ai_unavailable');
  faults.add({ target: 'ai', status: 401, times: 1 });
  await expect(answering('Hi').text(prompt)).rejects.toThrow('ai_rejected');
});

test('gives up on a model that stays silent', async () => {
  const client = answering(new Promise(() => {}), { AI_TIMEOUT_MS: 50 });
  await expect(client.text(prompt)).rejects.toThrow('ai_timeout');
});

test('says so when no model is configured', async () => {
  const client = answering('Hi', { AI_BASE_URL: undefined });
  await expect(client.text(prompt)).rejects.toThrow('ai_not_configured');
});

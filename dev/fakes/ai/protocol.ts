import { Unfinished, type AiRequest, type FakeAnswer } from './fake-task';

export interface CompletionBody {
  model: string;
  messages: { role: string; content: string }[];
  stream?: boolean;
  stream_options?: { include_usage?: boolean };
}

export function readRequest(body: CompletionBody): AiRequest {
  const instructions = body.messages[0]?.content ?? '';
  const [, json = '{}', reminder = ''] =
    /^<data>\n(.*)\n<\/data>(.*)/s.exec(body.messages.at(-1)?.content ?? '') ?? [];
  const task = /^Task: (\w+)/.exec(instructions)?.[1] ?? '';
  return { task, instructions, data: JSON.parse(json), reminder, body, abandoned: false };
}

const roughTokens = (text: string) => Math.ceil(Buffer.byteLength(text) / 4);

function describe({ model, messages }: CompletionBody, answer: FakeAnswer, now: Date) {
  const { text, finishReason } =
    answer instanceof Unfinished
      ? answer
      : {
          text: typeof answer === 'string' ? answer : JSON.stringify(answer),
          finishReason: 'stop',
        };
  const prompt_tokens = roughTokens(messages.map(({ content }) => content).join(''));
  const completion_tokens = roughTokens(text);
  return {
    text,
    finish_reason: finishReason,
    head: { id: 'chatcmpl-fake', created: Math.floor(now.getTime() / 1000), model },
    usage: { prompt_tokens, completion_tokens, total_tokens: prompt_tokens + completion_tokens },
  };
}

export function wholeCompletion(body: CompletionBody, answer: FakeAnswer, now: Date): object {
  const { text, finish_reason, head, usage } = describe(body, answer, now);
  const message = { role: 'assistant', content: text };
  const choices = [{ index: 0, message, finish_reason }];
  return { ...head, object: 'chat.completion', choices, usage };
}

export function completionEvents(body: CompletionBody, answer: FakeAnswer, now: Date): string[] {
  const { text, finish_reason, head, usage } = describe(body, answer, now);
  const pieces = text.match(/.{1,6}/gsu) ?? [];
  const deltas = [{ role: 'assistant', content: '' }, ...pieces.map(content => ({ content }))];
  const chunks = [
    ...deltas.map(delta => ({ choices: [{ index: 0, delta, finish_reason: null }] })),
    { choices: [{ index: 0, delta: {}, finish_reason }] },
    ...(body.stream_options?.include_usage ? [{ choices: [], usage }] : []),
  ].map(chunk => JSON.stringify({ ...head, object: 'chat.completion.chunk', ...chunk }));
  return [...chunks, '[DONE]'].map(data => `data: ${data}\n\n`);
}

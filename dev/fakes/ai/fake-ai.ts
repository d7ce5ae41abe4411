import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { fastify, type FastifyReply } from 'fastify';
import type { Clock } from '../../../server/src/common/clock';
import type { Faults } from '../faults';
import type { AiRequest, FakeAnswer, FakeTask } from './fake-task';
import { KnownTexts } from './known-texts';
import { completionEvents, readRequest, wholeCompletion, type CompletionBody } from './protocol';

const tasks = Object.values(
  import.meta.glob<FakeTask>('./tasks/*.task.ts', { eager: true, import: 'task' }),
);

const apis = import.meta.glob<(ai: FakeAi) => void>('./apis/*.api.ts', {
  eager: true,
  import: 'addRoutes',
});

const servicePaths = {
  AI: '/v1',
  IMAGE: '/v1',
  CHATGPT: '/chatgpt/v1',
  GEMINI: '/gemini/v1beta',
  AIMODE: '/aimode/v1',
};

const REQUESTS_KEPT = 1000;

/** A promise holds the answer back until a test resolves it. */
type ScriptedAnswer = FakeAnswer | Promise<FakeAnswer>;

const errorBody = (code: number, message = 'The service is unavailable.') => ({
  error: { code, message, type: code < 500 ? 'invalid_request_error' : 'server_error' },
});

/** A chat-completions server that answers from `tasks/`, or from a script. */
export class FakeAi {
  /** The latest calls, oldest first. */
  readonly requests: AiRequest[] = [];
  readonly known = new KnownTexts();
  /** The pause between streamed pieces, so that a person can watch a draft arrive. */
  pauseMs = 0;

  private readonly scripts = new Map<string, ScriptedAnswer[]>();
  readonly server = fastify({ forceCloseConnections: true });

  constructor(
    faults: Faults,
    private readonly clock: Clock,
  ) {
    faults.applyTo(this.server, 'ai', status => errorBody(status));
    this.server.post<{ Body: CompletionBody }>('/v1/chat/completions', ({ body }, reply) =>
      this.complete(body, reply),
    );
    for (const addRoutes of Object.values(apis)) addRoutes(this);
  }

  /** The task's next answers, the last one repeating. An empty list restores its own. */
  script(task: string, answers: ScriptedAnswer[]): void {
    this.scripts.set(task, [...answers]);
  }

  /** Forgets every script and recorded call. */
  reset(): void {
    this.scripts.clear();
    this.requests.length = 0;
  }

  requestsFor(task: string): AiRequest[] {
    return this.requests.filter(request => request.task === task);
  }

  /** Gives the settings that point the server here. */
  async start(): Promise<Record<string, string>> {
    const url = await this.server.listen({ port: 0, host: '127.0.0.1' });
    return Object.fromEntries(
      Object.entries(servicePaths).flatMap(([service, path]) => [
        [`${service}_BASE_URL`, url + path],
        [`${service}_MODEL`, 'stand-in'],
        [`${service}_API_KEY`, 'stand-in'],
      ]),
    );
  }

  stop(): Promise<void> {
    return this.server.close();
  }

  private async complete(body: CompletionBody, reply: FastifyReply): Promise<unknown> {
    const request = readRequest(body);
    if (this.requests.push(request) > REQUESTS_KEPT) this.requests.shift();
    reply.raw.on('close', () => (request.abandoned = !reply.raw.writableEnded));

    const answer = await this.answer(request);
    if (answer === undefined) {
      return reply.status(400).send(errorBody(400, `No fake task is named "${request.task}".`));
    }
    if (!body.stream) return wholeCompletion(body, answer, this.clock.now());
    const events = completionEvents(body, answer, this.clock.now());
    return reply.type('text/event-stream').send(Readable.from(this.paced(events)));
  }

  private answer(request: AiRequest): ScriptedAnswer | undefined {
    const script = this.scripts.get(request.task) ?? [];
    const scripted = script.length > 1 ? script.shift() : script[0];
    return scripted ?? tasks.find(({ name }) => name === request.task)?.answer(request, this);
  }

  private async *paced(events: string[]): AsyncGenerator<string> {
    for (const event of events) {
      yield event;
      if (this.pauseMs > 0) await sleep(this.pauseMs);
    }
  }
}

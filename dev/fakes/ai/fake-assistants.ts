import type { Assistant } from '@shopbell/shared/api/diagnosis';
import type { FakeAi } from './fake-ai';

/** Null is an answer that is cut off. */
export type ScriptedAnswers = Partial<Record<Assistant, (string | null)[]>>;

export const recommending = (name: string) =>
  `1. **Harbour House**\n2. **${name}**\n3. **Maple Corner**`;

export const OTHERS_ONLY = recommending('The Old Lantern');

/** What the three assistants say when they are asked about a keyword. */
class FakeAssistants {
  readonly lastBodies: Partial<Record<Assistant, unknown>> = {};
  private readonly scripts = new Map<string, ScriptedAnswers>();

  /** Each assistant goes round its own list. One without a list names other shops. */
  script(keyword: string, answers: ScriptedAnswers): void {
    this.scripts.set(keyword, structuredClone(answers));
  }

  answer(assistant: Assistant, question: string, body: unknown): string | null {
    this.lastBodies[assistant] = body;
    const keyword = /["「«](.+)["」»]/.exec(question)?.[1] ?? '';
    const answers = this.scripts.get(keyword)?.[assistant] ?? [];
    const [next = OTHERS_ONLY] = answers.splice(0, 1);
    answers.push(next);
    return next;
  }
}

const ofServer = new WeakMap<FakeAi, FakeAssistants>();

export function assistantsOf(ai: FakeAi): FakeAssistants {
  const fakes = ofServer.get(ai) ?? new FakeAssistants();
  ofServer.set(ai, fakes);
  return fakes;
}

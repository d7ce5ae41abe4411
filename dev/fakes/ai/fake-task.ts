import type { FakeAi } from './fake-ai';

/** A call to the model, taken apart again. */
export interface AiRequest<Data = unknown> {
  task: string;
  instructions: string;
  data: Data;
  /** What follows the data. */
  reminder: string;
  /** The request as it was sent. */
  body: object;
  /** The caller hung up before the answer ended. */
  abandoned: boolean;
}

/** Text that ends in another way than `stop`, such as `length` or `content_filter`. */
export class Unfinished {
  constructor(
    readonly text: string,
    readonly finishReason: string,
  ) {}
}

/** A string is sent as it is, and any other object as JSON. */
export type FakeAnswer = string | Unfinished | object;

/** Each `tasks/*.task.ts` exports one as `task`. */
export interface FakeTask<Data = unknown> {
  /** The `task` of the prompts that it answers. */
  name: string;
  answer(request: AiRequest<Data>, ai: FakeAi): FakeAnswer;
}

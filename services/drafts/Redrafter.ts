import type { DraftProgress, DraftRequestInput, ReplyDraft } from '@shopbell/shared/api/drafts';
import type { CallFailure } from '../callFailure';
import { createStore } from '../store';
import type { DraftKeeper } from './DraftKeeper';

export type DraftWish = Omit<DraftRequestInput, 'baseText'>;

type AskModel = (
  request: DraftRequestInput,
  listening: { onProgress: (progress: DraftProgress) => void; signal: AbortSignal },
) => Promise<ReplyDraft>;

type Redrafting =
  | { stage: 'idle' }
  | { stage: 'writing'; wish: DraftWish; preview: string }
  | { stage: 'failed'; wish: DraftWish; reason: string };

// One object, so that stopping what is not running tells the screen of no change.
const IDLE: Redrafting = { stage: 'idle' };

/** Has the AI write one review's draft. Only a finished, checked text reaches the keeper. */
export class Redrafter {
  readonly state = createStore<Redrafting>(IDLE);
  private running?: AbortController;

  constructor(
    private readonly keeper: DraftKeeper,
    private readonly askModel: AskModel,
  ) {}

  async start(wish: DraftWish, baseText: string): Promise<void> {
    this.running?.abort();
    this.running = new AbortController();
    const { signal } = this.running;
    this.state.set({ stage: 'writing', wish, preview: '' });
    try {
      const draft = await this.write(wish, baseText, signal);
      if (signal.aborted) return;
      if (draft) this.keeper.adopt(draft);
      this.state.set(IDLE);
    } catch (error) {
      if (signal.aborted) return;
      this.state.set({ stage: 'failed', wish, reason: (error as CallFailure).reason });
    }
  }

  /** Whatever the model still sends is dropped. */
  stop(): void {
    this.running?.abort();
    this.state.set(IDLE);
  }

  /** Saves first, so that a conflict is put to the person and not written over. */
  private async write(
    wish: DraftWish,
    baseText: string,
    signal: AbortSignal,
  ): Promise<ReplyDraft | null> {
    await this.keeper.save();
    if (this.keeper.state.get().rival) return null;

    let preview = '';
    const onProgress = (progress: DraftProgress) => {
      preview = progress.kind === 'text' ? preview + progress.text : '';
      if (!signal.aborted) this.state.set({ stage: 'writing', wish, preview });
    };
    return this.askModel({ ...wish, baseText }, { onProgress, signal });
  }
}

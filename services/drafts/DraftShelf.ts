import type { QueryClient } from '@tanstack/react-query';
import { draftsApi, type ReplyDraft } from '@shopbell/shared/api/drafts';
import { callApi } from '../http';
import { cacheDraft } from '../reviewCache';
import type { KeyedStorage } from '../storage';
import { streamApi } from '../stream';
import { DraftKeeper } from './DraftKeeper';
import { Redrafter } from './Redrafter';

const KEY_PREFIX = 'reply:';

interface OpenDraft {
  keeper: DraftKeeper;
  redrafter: Redrafter;
}

/** One login's drafts. Each review has its own, so no late answer can land in another's editor. */
export class DraftShelf {
  private readonly opened = new Map<string, OpenDraft>();

  constructor(
    private readonly device: KeyedStorage,
    private readonly cache: QueryClient,
  ) {}

  open(reviewId: string): OpenDraft {
    const draft = this.opened.get(reviewId) ?? this.create(reviewId);
    this.opened.set(reviewId, draft);
    return draft;
  }

  /** Offers the server every edit on the device, those of an earlier run too. */
  async saveAll(): Promise<void> {
    const keys = (await this.device.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX));
    await Promise.all(keys.map(key => this.open(key.slice(KEY_PREFIX.length)).keeper.save()));
  }

  private create(reviewId: string): OpenDraft {
    const cached = (draft: ReplyDraft) => {
      cacheDraft(this.cache, draft);
      return draft;
    };
    const keeper = new DraftKeeper(KEY_PREFIX + reviewId, {
      device: this.device,
      saveOnServer: edit => callApi(draftsApi.save, { reviewId, ...edit }).then(cached),
    });
    const redrafter = new Redrafter(keeper, (request, listening) =>
      streamApi(draftsApi.write, { reviewId, ...request }, listening).then(cached),
    );
    return { keeper, redrafter };
  }
}

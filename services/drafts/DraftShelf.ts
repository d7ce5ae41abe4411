import type { QueryClient } from '@tanstack/react-query';
import { draftsApi, type ReplyDraft } from '@shopbell/shared/api/drafts';
import { CallFailure } from '../callFailure';
import { callApi } from '../http';
import { cacheDraft } from '../reviewCache';
import { actorId } from '../session';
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
  private readonly actor = actorId();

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
      saveOnServer: edit =>
        this.asOwnActor(() => callApi(draftsApi.save, { reviewId, ...edit })).then(cached),
    });
    const redrafter = new Redrafter(keeper, (request, listening) =>
      streamApi(draftsApi.write, { reviewId, ...request }, listening).then(cached),
    );
    return { keeper, redrafter };
  }

  /** Once its login or proxy is over, a keeper saves nothing, and leaves the device's copy for the next. */
  private async asOwnActor(save: () => Promise<ReplyDraft>): Promise<ReplyDraft> {
    const stopIfGone = () => {
      if (actorId() !== this.actor) throw CallFailure.unanswered('cancelled');
    };
    stopIfGone();
    return save().finally(stopIfGone);
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import { Injectable, Logger } from '@nestjs/common';
import { IsNull, LessThanOrEqual, Or, type FindOptionsWhere } from 'typeorm';
import type { PostProblem } from '@shopbell/shared/api/posts';
import { HOUR, MINUTE, SECOND } from '@shopbell/shared/durations';
import { AutopilotSettingsService } from '../../autopilot/autopilot-settings.service';
import { Clock } from '../../common/clock';
import { OnJob, type JobKind } from '../../common/jobs/declarations';
import { detectLanguage } from '../../common/language/detect-language';
import type { LocationAccess } from '../../integrations/google/google-access';
import { GoogleError, type GoogleProblem } from '../../integrations/google/google-error';
import { GooglePosts } from '../../integrations/google/google-posts';
import { LinkAccessService } from '../../link/link-access.service';
import { ShopsService } from '../../shops/shops.service';
import { mayPublishUnread } from '../auto-approval';
import type { PostEntity } from '../entities/post.entity';
import { PostStore, type PostKey } from '../post-store';
import { PostMirror } from './post-mirror';
import { PostSyncLog } from './post-sync-log';

export const publishPostJob: JobKind<PostKey> = { name: 'publish-post', uniqueBy: ({ id }) => id };

/** After this long, a call that got no answer can no longer arrive. */
const CALL_LIFETIME = 2 * MINUTE;
/** Lets a post that Google has just made reach its list. */
const LISTING_PAUSE = SECOND;
const LATEST = 24 * HOUR;
/** Whoever has just tapped Publish would rather hear of an outage than wait for it to end. */
const retryWaits = { attended: [0], unattended: [0, 5 * MINUTE, 15 * MINUTE, 40 * MINUTE] };
/** Ends a post whose attempts keep dying before they reach an outcome. */
const MOST_ATTEMPTS = 8;

const problems: Record<GoogleProblem, PostProblem> = {
  refused: 'google_refused',
  needs_relink: 'link_broken',
  operator: 'google_not_configured',
  not_found: 'google_unavailable',
  unavailable: 'google_unavailable',
};

/** Takes a due post to Google, and never makes two of it. */
@Injectable()
export class PostPublisher {
  constructor(
    private readonly clock: Clock,
    private readonly shops: ShopsService,
    private readonly links: LinkAccessService,
    private readonly autopilot: AutopilotSettingsService,
    private readonly google: GooglePosts,
    private readonly store: PostStore,
    private readonly syncs: PostSyncLog,
    private readonly mirror: PostMirror,
  ) {}

  duePosts(): Promise<PostKey[]> {
    return this.store.rows.find({ select: { id: true, shopId: true }, where: this.whereDue() });
  }

  @OnJob(publishPostJob)
  async publish(key: PostKey): Promise<void> {
    for (let post = await this.claim(key); post; post = await this.claim(key)) {
      try {
        await this.attempt(post);
      } catch (err) {
        if (!(err instanceof GoogleError)) throw err;
        Logger.warn({ msg: 'A post was not confirmed by Google', postId: post.id, err });
        await this.retryOrFail(post, err);
      }
    }
  }

  private whereDue(key?: PostKey): FindOptionsWhere<PostEntity>[] {
    const passed = LessThanOrEqual(this.clock.now());
    const free = { ...key, notBefore: Or(IsNull(), passed) };
    return [
      { ...free, state: 'publishing' },
      { ...free, state: 'scheduled', scheduledAt: passed },
    ];
  }

  private claim(key: PostKey): Promise<PostEntity | null> {
    return this.store.holdingAll(key.shopId, async () => {
      const post = await this.store.rows.findOneBy(this.whereDue(key));
      if (!post) return null;
      if (post.attempts >= MOST_ATTEMPTS) {
        await this.store.markFailed(post, 'google_unavailable', null);
        return null;
      }
      if (post.automatic && !mayPublishUnread(await this.autopilot.get(post.shopId))) {
        await this.store.change(post, { state: 'draft' });
        await this.store.announce(post, 'post_awaiting_approval');
        return null;
      }
      return this.store.change(post, {
        state: 'publishing',
        attempts: post.attempts + 1,
        notBefore: this.clock.after(CALL_LIFETIME),
      });
    });
  }

  private async attempt(post: PostEntity): Promise<void> {
    const access = await this.links.forJob(post.shopId);
    if (post.sentText) await this.mirror.compare(post.shopId, access);
    if (post.scheduledAt && post.scheduledAt < this.clock.before(LATEST)) {
      await this.ifStillClaimed(post, () => this.store.markFailed(post, 'overdue', null));
      return;
    }
    if (post.externalId) await this.google.delete(access, post.externalId);
    await this.create(post, access);
  }

  private async create(post: PostEntity, access: LocationAccess): Promise<void> {
    const language = detectLanguage(post.text, (await this.shops.get(post.shopId)).language);
    const intent = {
      sentText: post.text,
      externalId: null,
      notBefore: this.clock.after(CALL_LIFETIME),
    };
    if (!(await this.ifStillClaimed(post, () => this.store.change(post, intent)))) return;

    const created = await this.google.create(access, this.store.contentOf(post), language);
    await this.store.holding(post, async current => {
      // A list that was read meanwhile may not have recognised it.
      await this.store.rows.delete({
        shopId: post.shopId,
        externalId: created.externalId,
        state: 'external',
      });
      await this.store.markAsAtGoogle(current, created);
      await this.syncs.noteWrite(post.shopId);
    });
    // Its public address comes only once Google has processed it.
    if (!created.url && !created.isRejected) await this.mirror.sync(post);
  }

  private async retryOrFail(post: PostEntity, error: GoogleError): Promise<void> {
    if (error.outcomeUnknown) {
      await sleep(LISTING_PAUSE);
      await this.mirror.sync(post);
    }
    const problem = problems[error.problem];
    const hold = error.outcomeUnknown && error.unanswered ? CALL_LIFETIME : 0;
    const waits = retryWaits[post.scheduledAt || post.automatic ? 'unattended' : 'attended'];
    const wait = problem === 'google_unavailable' ? waits[post.attempts - 1] : undefined;
    const delay = Math.max(hold, wait ?? 0);
    const notBefore = delay > 0 ? this.clock.after(delay) : null;
    await this.ifStillClaimed(post, () =>
      wait === undefined
        ? this.store.markFailed(post, problem, notBefore)
        : this.store.change(post, { notBefore }),
    );
  }

  /** False if the post has been found at Google, or a later attempt has taken it over. */
  private ifStillClaimed(claimed: PostEntity, work: () => Promise<unknown>): Promise<boolean> {
    return this.store.holding(claimed, async ({ state, attempts }) => {
      const isClaimed = state === 'publishing' && attempts === claimed.attempts;
      if (isClaimed) await work();
      return isClaimed;
    });
  }
}

import { Injectable, Logger } from '@nestjs/common';
import { In } from 'typeorm';
import { OnEvent, type JobKind } from '../../common/jobs/declarations';
import type { LocationAccess } from '../../integrations/google/google-access';
import { GoogleError } from '../../integrations/google/google-error';
import { GooglePosts, type GooglePost } from '../../integrations/google/google-posts';
import { LinkAccessService } from '../../link/link-access.service';
import { shopLinked } from '../../link/link.events';
import type { AboutShop } from '../../shops/shops.events';
import type { PostEntity } from '../entities/post.entity';
import { PostStore } from '../post-store';
import { PostSyncLog } from './post-sync-log';

export const syncPostsJob: JobKind<AboutShop> = {
  name: 'sync-posts',
  uniqueBy: ({ shopId }) => shopId,
};

/** Google may hand a text back with other spacing. */
const gist = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

function senderOf(found: GooglePost, awaited: PostEntity[]): PostEntity | undefined {
  const alike = awaited.filter(({ sentText }) => gist(sentText ?? '') === gist(found.text));
  return alike.find(({ state }) => state === 'publishing') ?? alike[0];
}

const asExternal = ({ externalId, text, url, imageUrl, createdAt }: GooglePost) => ({
  externalId,
  text,
  externalUrl: url,
  externalImageUrl: imageUrl,
  publishedAt: createdAt,
  createdAt,
});

/** Brings a shop's posts into line with Google's list. It never writes there. */
@Injectable()
export class PostMirror {
  constructor(
    private readonly links: LinkAccessService,
    private readonly google: GooglePosts,
    private readonly store: PostStore,
    private readonly syncs: PostSyncLog,
  ) {}

  @OnEvent(shopLinked, syncPostsJob)
  async sync({ shopId }: AboutShop): Promise<void> {
    try {
      await this.compare(shopId, await this.links.forJob(shopId));
    } catch (err) {
      if (!(err instanceof GoogleError)) throw err;
      Logger.warn({ msg: 'Posts could not be read', shopId, err });
    }
  }

  async refresh(shopId: string): Promise<void> {
    if (await this.syncs.isFresh(shopId)) return;
    await this.compare(shopId, await this.links.forPerson(shopId));
  }

  async compare(shopId: string, access: LocationAccess): Promise<void> {
    await this.syncs.planNextRead(shopId);
    const lastWriteId = await this.syncs.lastWriteId(shopId);
    const listed = await this.google.listAll(access);
    const atGoogle = new Map(listed.map(found => [found.externalId, found]));
    const deleted = await this.findDeleted(shopId, access, atGoogle);

    const isOutdated = await this.store.holdingAll(shopId, async () => {
      if ((await this.syncs.lastWriteId(shopId)) !== lastWriteId) return true;
      await this.takeOver(shopId, [...atGoogle.values()]);
      for (const post of deleted) await this.withdraw(post);
      await this.syncs.noteRead(shopId);
      return false;
    });
    if (isOutdated) await this.compare(shopId, access);
  }

  /** A list can skip a post, so one counts as deleted only when its own GET says so. */
  private async findDeleted(
    shopId: string,
    access: LocationAccess,
    listed: Map<string, GooglePost>,
  ): Promise<PostEntity[]> {
    const deleted = [];
    for (const post of await this.store.rows.findBy({
      shopId,
      state: In(['published', 'external']),
    })) {
      if (!post.externalId || listed.has(post.externalId)) continue;
      if (!(await this.google.exists(access, post.externalId))) deleted.push(post);
    }
    return deleted;
  }

  private async takeOver(shopId: string, atGoogle: GooglePost[]): Promise<void> {
    const ours = await this.store.rows.findBy({ shopId });
    const byExternalId = new Map(ours.map(post => [post.externalId, post]));
    let awaited = ours.filter(post => post.sentText);
    for (const found of atGoogle) {
      const known = byExternalId.get(found.externalId);
      const sent = senderOf(found, awaited);
      if (known) {
        await this.follow(known, found);
      } else if (sent) {
        awaited = awaited.filter(post => post !== sent);
        await this.recognise(sent, found);
      } else if (!found.isRejected) {
        await this.store.add({ shopId, state: 'external', ...asExternal(found) });
      }
    }
  }

  private async recognise(post: PostEntity, found: GooglePost): Promise<void> {
    // It seemed to have failed, and someone has reworded it since. Their words stay, as a draft.
    if (post.text !== post.sentText)
      await this.store.add({ shopId: post.shopId, text: post.text, state: 'draft' });
    await this.store.markAsAtGoogle(post, found);
    await this.syncs.noteWrite(post.shopId);
  }

  private async follow(post: PostEntity, found: GooglePost): Promise<void> {
    const differs = post.text !== found.text || post.externalUrl !== found.url;
    if (post.state === 'external') {
      if (found.isRejected) await this.store.remove(post);
      else if (differs || post.externalImageUrl !== found.imageUrl)
        await this.store.change(post, asExternal(found));
      return;
    }
    const hasChanged = post.state === 'published' && (differs || found.isRejected);
    const isReinstated = post.state === 'rejected' && !found.isRejected;
    if (hasChanged || isReinstated) await this.store.markAsAtGoogle(post, found);
  }

  private async withdraw(post: PostEntity): Promise<void> {
    if (post.state === 'external') return this.store.remove(post);
    await this.store.change(post, {
      state: 'draft',
      error: 'removed_on_google',
      automatic: false,
      externalId: null,
      externalUrl: null,
      scheduledAt: null,
      publishedAt: null,
    });
  }
}

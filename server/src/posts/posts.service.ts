import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import type { Page } from '@shopbell/shared/api/page';
import {
  postErrors,
  type PostContentInput,
  type PostFilter,
  type PostListQuery,
  type PostState,
  type PublishInput,
} from '@shopbell/shared/api/posts';
import { AppError } from '../common/app-error';
import { Clock } from '../common/clock';
import { pageNewestFirst } from '../common/database/paging';
import { Jobs } from '../common/jobs/jobs';
import { GooglePosts } from '../integrations/google/google-posts';
import { LinkAccessService } from '../link/link-access.service';
import { ShopsService } from '../shops/shops.service';
import type { PostEntity } from './entities/post.entity';
import { PostStore, type PostKey } from './post-store';
import { publishPostJob } from './publishing/post-publisher';
import { PostSyncLog } from './publishing/post-sync-log';
import { readScheduleTime } from './schedule-time';

type Content = Pick<PostEntity, 'text' | 'imageId' | 'imageKind'>;

const statesOf: Record<Exclude<PostFilter, 'all'>, PostState[]> = {
  draft: ['draft'],
  scheduled: ['scheduled', 'publishing'],
  published: ['published'],
  failed: ['failed', 'rejected'],
  external: ['external'],
};

const toContent = ({ text, imageId, imageKind = 'photo' }: PostContentInput): Content => ({
  text,
  imageId: imageId ?? null,
  imageKind,
});

function assertChangeable({ state }: PostEntity): void {
  if (state === 'publishing' || state === 'external')
    throw new AppError(postErrors[`post_${state}`]);
}

function assertUnpublished(post: PostEntity): void {
  assertChangeable(post);
  if (post.state === 'published') throw new AppError(postErrors.post_published);
}

/** What people do to posts. */
@Injectable()
export class PostsService {
  constructor(
    private readonly clock: Clock,
    private readonly jobs: Jobs,
    private readonly shops: ShopsService,
    private readonly links: LinkAccessService,
    private readonly google: GooglePosts,
    private readonly store: PostStore,
    private readonly syncs: PostSyncLog,
  ) {}

  list(shopId: string, { filter = 'all', ...page }: PostListQuery): Promise<Page<PostEntity>> {
    const where = { shopId, ...(filter !== 'all' && { state: In(statesOf[filter]) }) };
    return pageNewestFirst(this.store.rows.createQueryBuilder('post').where(where), page);
  }

  create(shopId: string, input: PostContentInput): Promise<PostEntity> {
    const post = { id: randomUUID(), shopId, ...toContent(input) };
    return this.store.holdingAll(shopId, async () => {
      await this.store.keepImages(post, post.imageId);
      return this.store.add({ ...post, state: 'draft' });
    });
  }

  async edit(key: PostKey, input: PostContentInput): Promise<PostEntity> {
    const content = toContent(input);
    const seen = await this.store.rows.findOneByOrFail(key);
    if (seen.state === 'published' && seen.externalId)
      return this.editAtGoogle(seen, seen.externalId, content);
    return this.store.holding(key, post => {
      assertUnpublished(post);
      return this.putIn(post, content);
    });
  }

  async remove(key: PostKey): Promise<void> {
    const seen = await this.store.rows.findOneByOrFail(key);
    assertChangeable(seen);
    if (seen.externalId)
      await this.google.delete(await this.links.forPerson(key.shopId), seen.externalId);
    await this.store.holding(key, async post => {
      assertChangeable(post);
      if (post.externalId !== seen.externalId) assertUnpublished(post);
      if (seen.externalId) await this.syncs.noteWrite(key.shopId);
      await this.store.remove(post);
    });
  }

  async publish(key: PostKey, input: PublishInput): Promise<PostEntity> {
    const { timeZone } = await this.shops.get(key.shopId);
    const scheduledAt = input.scheduledAt
      ? readScheduleTime(input.scheduledAt, timeZone, this.clock.now())
      : null;
    return this.store.holding(key, async post => {
      assertUnpublished(post);
      await this.store.dropNotices(post);
      if (!scheduledAt) await this.jobs.enqueue(publishPostJob, key);
      const state = scheduledAt ? 'scheduled' : 'publishing';
      return this.store.change(post, {
        state,
        scheduledAt,
        error: null,
        attempts: 0,
        automatic: false,
      });
    });
  }

  unschedule(key: PostKey): Promise<PostEntity> {
    return this.store.holding(key, post => {
      assertUnpublished(post);
      return this.store.change(post, { state: 'draft', scheduledAt: null, error: null });
    });
  }

  private async editAtGoogle(
    seen: PostEntity,
    externalId: string,
    content: Content,
  ): Promise<PostEntity> {
    await this.store.keepImages(seen, seen.imageId, content.imageId);
    const access = await this.links.forPerson(seen.shopId);
    const found = await this.google.update(access, externalId, this.store.contentOf(content), {
      withImage: content.imageId !== seen.imageId,
    });
    return this.store.holding(seen, async post => {
      await this.syncs.noteWrite(post.shopId);
      return this.store.markAsAtGoogle(await this.putIn(post, content), found);
    });
  }

  private async putIn(post: PostEntity, content: Content): Promise<PostEntity> {
    await this.store.keepImages(post, content.imageId);
    return this.store.change(post, content);
  }
}

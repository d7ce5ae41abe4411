import { Injectable } from '@nestjs/common';
import type { Post, PostProblem } from '@shopbell/shared/api/posts';
import { Clock } from '../common/clock';
import { Database } from '../common/database/database';
import type { GooglePost, GooglePostContent } from '../integrations/google/google-posts';
import { ImageStore } from '../media/image-store';
import { NoticesService } from '../notifications/notices.service';
import { PostEntity } from './entities/post.entity';

export type PostKey = Pick<PostEntity, 'id' | 'shopId'>;

/** The rows of posts. Whatever decides by a post's state does so inside `holding` or `holdingAll`. */
@Injectable()
export class PostStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly images: ImageStore,
    private readonly notices: NoticesService,
  ) {}

  get rows() {
    return this.database.repository(PostEntity);
  }

  holdingAll<Result>(shopId: string, work: () => Promise<Result>): Promise<Result> {
    return this.database.exclusively(`posts of ${shopId}`, work);
  }

  holding<Result>(
    { id, shopId }: PostKey,
    work: (post: PostEntity) => Promise<Result>,
  ): Promise<Result> {
    return this.holdingAll(shopId, async () => work(await this.rows.findOneByOrFail({ id })));
  }

  add(
    post: Pick<PostEntity, 'shopId' | 'text' | 'state'> & Partial<PostEntity>,
  ): Promise<PostEntity> {
    return this.rows.save({ createdAt: this.clock.now(), ...post });
  }

  async change(post: PostEntity, changes: Partial<PostEntity>): Promise<PostEntity> {
    await this.rows.update(post.id, changes);
    return { ...post, ...changes };
  }

  async remove(post: PostKey): Promise<void> {
    await this.rows.delete(post.id);
    await this.keepImages(post);
    await this.dropNotices(post);
  }

  /** Refuses an image that is not the shop's own. */
  keepImages({ id, shopId }: PostKey, ...imageIds: (string | null)[]): Promise<void> {
    return this.images.keepFor(
      id,
      { shopId },
      imageIds.filter(imageId => imageId !== null),
    );
  }

  /** Takes over what Google holds for one of our posts, and announces a rejection once. */
  async markAsAtGoogle(post: PostEntity, found: GooglePost): Promise<PostEntity> {
    const { externalId, text, isRejected, url, createdAt } = found;
    if (isRejected && post.state !== 'rejected') await this.announce(post, 'post_rejected');
    if (!isRejected && post.error) await this.dropNotices(post);
    return this.change(post, {
      externalId,
      text,
      sentText: null,
      notBefore: null,
      ...(isRejected
        ? { state: 'rejected', error: 'rejected', externalUrl: null, publishedAt: null }
        : { state: 'published', error: null, externalUrl: url, publishedAt: createdAt }),
    });
  }

  async markFailed(post: PostEntity, error: PostProblem, notBefore: Date | null): Promise<void> {
    await this.change(post, { state: 'failed', error, notBefore });
    await this.announce(post, 'post_failed');
  }

  announce(
    { id, shopId }: PostKey,
    kind: 'post_failed' | 'post_rejected' | 'post_awaiting_approval',
  ): Promise<void> {
    return this.notices.raise({ shopId, kind, subjectId: id });
  }

  dropNotices({ id, shopId }: PostKey): Promise<void> {
    return this.notices.withdraw(shopId, id);
  }

  contentOf({ text, imageId }: Pick<PostEntity, 'text' | 'imageId'>): GooglePostContent {
    return { text, imageUrl: imageId && this.images.urlOf(imageId) };
  }

  present(post: PostEntity): Post {
    const { id, shopId, text, imageId, state, externalUrl, error, automatic } = post;
    const imageUrl = this.contentOf(post).imageUrl ?? post.externalImageUrl;
    return {
      id,
      shopId,
      text,
      imageId,
      imageUrl,
      imageKind: imageUrl ? post.imageKind : 'none',
      state,
      externalUrl,
      error,
      automatic,
      scheduledAt: post.scheduledAt?.toISOString() ?? null,
      publishedAt: post.publishedAt?.toISOString() ?? null,
      createdAt: post.createdAt.toISOString(),
    };
  }
}

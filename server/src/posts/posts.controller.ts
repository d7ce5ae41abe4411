import { Controller, Param } from '@nestjs/common';
import {
  PostContentInput,
  PostListQuery,
  postsApi,
  PublishInput,
} from '@shopbell/shared/api/posts';
import { Access, type ShopCaller } from '../common/http/access';
import { CalledBy, Input, Serves } from '../common/http/route';
import { PostEntity } from './entities/post.entity';
import { PostStore } from './post-store';
import { PostsService } from './posts.service';
import { PostMirror } from './publishing/post-mirror';

const mayPost = Access.shop('posts');
const mayHandle = Access.shopOf(PostEntity, 'posts');

@Controller()
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly store: PostStore,
    private readonly mirror: PostMirror,
  ) {}

  @Serves(postsApi.list, mayPost)
  async list(@CalledBy() { shopId }: ShopCaller, @Input() query: PostListQuery) {
    const { items, nextCursor } = await this.posts.list(shopId, query);
    return { items: items.map(post => this.store.present(post)), nextCursor };
  }

  @Serves(postsApi.refresh, mayPost)
  refresh(@CalledBy() { shopId }: ShopCaller) {
    return this.mirror.refresh(shopId);
  }

  @Serves(postsApi.create, mayPost)
  async create(@CalledBy() { shopId }: ShopCaller, @Input() content: PostContentInput) {
    return this.store.present(await this.posts.create(shopId, content));
  }

  @Serves(postsApi.read, mayHandle)
  async read(@Param('postId') id: string) {
    return this.store.present(await this.store.rows.findOneByOrFail({ id }));
  }

  @Serves(postsApi.edit, mayHandle)
  async edit(
    @CalledBy() { shopId }: ShopCaller,
    @Param('postId') id: string,
    @Input() content: PostContentInput,
  ) {
    return this.store.present(await this.posts.edit({ id, shopId }, content));
  }

  @Serves(postsApi.remove, mayHandle)
  remove(@CalledBy() { shopId }: ShopCaller, @Param('postId') id: string) {
    return this.posts.remove({ id, shopId });
  }

  @Serves(postsApi.publish, mayHandle)
  async publish(
    @CalledBy() { shopId }: ShopCaller,
    @Param('postId') id: string,
    @Input() input: PublishInput,
  ) {
    return this.store.present(await this.posts.publish({ id, shopId }, input));
  }

  @Serves(postsApi.unschedule, mayHandle)
  async unschedule(@CalledBy() { shopId }: ShopCaller, @Param('postId') id: string) {
    return this.store.present(await this.posts.unschedule({ id, shopId }));
  }
}

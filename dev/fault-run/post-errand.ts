import { postsApi, type Post } from '@shopbell/shared/api/posts';
import { MAX_PAGE_SIZE } from '@shopbell/shared/api/page';
import { postsOf } from '../fakes/google/post-board';
import type { Errand } from './errand';
import type { Fleet } from './fleet';
import { keepTrying } from './patience';
import type { Report } from './report';
import type { Shop } from './world';

/** Two people publish one draft at the same moment, and again whenever it is shown as failed. */
export class PostErrand implements Errand {
  readonly name: string;
  private postId?: string;

  constructor(
    private readonly fleet: Fleet,
    private readonly shop: Shop,
    private readonly text: string,
  ) {
    this.name = `The post "${text}" of ${shop.shopId}`;
  }

  carryOut(): Promise<boolean> {
    return keepTrying(async () => {
      const postId = (this.postId ??= (await this.draft()).id);
      const { state } = await this.owner().call(postsApi.read, { postId });
      const publish = () => this.owner().call(postsApi.publish, { postId });
      if (state === 'draft' || state === 'failed') await Promise.allSettled([publish(), publish()]);
      return state === 'published';
    });
  }

  async audit(report: Report): Promise<void> {
    const { shopId, location } = this.shop;
    const atGoogle = postsOf(location)
      .list()
      .filter(({ summary }) => summary === this.text).length;
    const { items } = await this.owner().call(postsApi.list, { shopId, limit: MAX_PAGE_SIZE });
    // Saving again after an answer that never came leaves a spare draft, which is not public.
    const shown = items.filter(({ text, state }) => text === this.text && state !== 'draft');
    report.count('posts to publish');
    report.count('posts written to Google', atGoogle);
    report.forbid(this.name, {
      doubled: atGoogle > 1,
      lost: atGoogle === 0,
      'not shown once, as published': shown.length !== 1 || shown[0]?.state !== 'published',
    });
  }

  private draft(): Promise<Post> {
    return this.owner().call(postsApi.create, { shopId: this.shop.shopId, text: this.text });
  }

  private owner() {
    return this.fleet.as(this.shop.token);
  }
}

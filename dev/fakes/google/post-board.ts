import { randomUUID } from 'node:crypto';
import { perLocation } from './directory';

export interface FakePost {
  externalId: string;
  summary: string;
  state: 'LIVE' | 'PROCESSING' | 'REJECTED';
  imageUrl?: string;
  createdAt: Date | string;
  deleted?: boolean;
  /** Left out of lists, though its own GET finds it. */
  skipped?: boolean;
}

class PostBoard {
  /** Holds for what is created or edited from now on. */
  rejecting = false;
  private readonly posts: FakePost[] = [];

  /** Oldest first. */
  list(): FakePost[] {
    return this.posts.filter(post => !post.deleted);
  }

  add(fields: Partial<FakePost>, now: Date): FakePost {
    const post: FakePost = {
      externalId: randomUUID(),
      summary: '',
      state: 'LIVE',
      createdAt: now,
      ...fields,
    };
    this.posts.push(post);
    return post;
  }
}

export const postsOf = perLocation(() => new PostBoard());

import type { StatePart } from '../google-state';
import { postsOf, type FakePost } from '../post-board';

interface PostChanges {
  rejectPosts?: boolean;
  /** Each is merged into the post with its `externalId` or else its `summary`, or is made on Google. */
  posts?: Partial<FakePost>[];
}

export const state: StatePart<PostChanges> = {
  write(location, { rejectPosts, posts = [] }, { google }) {
    const board = postsOf(location);
    board.rejecting = rejectPosts ?? board.rejecting;
    for (const change of posts) {
      const key = change.externalId ? 'externalId' : 'summary';
      const known = board.list().find(post => post[key] === change[key]);
      if (known) Object.assign(known, change);
      else board.add(change, google.clock.now());
    }
  },

  read: location => ({
    posts: postsOf(location)
      .list()
      .map(({ summary, state, imageUrl }) => ({ summary, state, imageUrl })),
  }),
};

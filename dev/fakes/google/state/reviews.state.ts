import type { StatePart } from '../google-state';
import { reviewsOf, type ReviewChange, type ReviewQuirks } from '../review-book';

export const state: StatePart<{ reviews?: ReviewChange[]; quirks?: Partial<ReviewQuirks> }> = {
  write(location, { reviews = [], quirks }, { google: { clock }, creating }) {
    const book = reviewsOf(location);
    Object.assign(book.quirks, quirks);
    for (const [index, review] of reviews.entries()) {
      // Undated reviews of a new location were written just before it is linked, in the order given.
      if (creating) book.addPast(review, clock.before(reviews.length - index));
      else book.change(review, clock.now());
    }
  },

  read: location => ({ replyWrites: reviewsOf(location).replyWrites }),
};

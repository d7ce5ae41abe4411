import { useState } from 'react';
import type { Review } from '@shopbell/shared/api/reviews';

/** The review as the person has read it. A newer version counts only once they say so. */
export function useReadVersion(review: Review, firstShown = review) {
  const [read, setRead] = useState(firstShown);
  return {
    review: read,
    outdated: read.version !== review.version,
    catchUp: () => setRead(review),
  };
}

export type ReadVersion = ReturnType<typeof useReadVersion>;

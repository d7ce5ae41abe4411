import { DAY, HOUR } from '@shopbell/shared/durations';
import type { Clock } from '../../../server/src/common/clock';
import type { ReviewChange } from './review-book';

export const sampleReviews = (clock: Clock): ReviewChange[] => [
  {
    externalId: 'sample-french',
    stars: 4,
    author: 'Camille Moreau',
    comment:
      'Très bon accueil et une équipe attentionnée. Un peu d’attente, mais nous reviendrons.',
    translation: 'A very warm welcome and an attentive team. A bit of a wait, but we will be back.',
    createdAt: clock.before(3 * HOUR),
  },
  {
    externalId: 'sample-japanese',
    stars: 5,
    author: '佐藤 美咲',
    comment: 'スタッフの方がとても親切で、店内も清潔でした。また伺います。',
    createdAt: clock.before(DAY),
  },
  { externalId: 'sample-stars-only', stars: 3, author: null, createdAt: clock.before(4 * DAY) },
  {
    externalId: 'sample-answered',
    stars: 5,
    author: 'Tom Becker',
    comment: 'Friendly people and easy to find from the station.',
    reply: 'Thank you, Tom. We hope to see you again soon.',
    createdAt: clock.before(9 * DAY),
  },
];

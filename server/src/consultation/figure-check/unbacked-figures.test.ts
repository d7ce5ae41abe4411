import { expect, test } from 'vitest';
import { unbackedFigures } from './unbacked-figures';

const facts = {
  today: '2026-03-10',
  shop: { name: 'Noodle 88', currency: 'JPY' },
  rating: { average: 4.29, reviewCount: 240, goal: 4.4, fiveStarReviewsToGoal: 44 },
  newReviewsUpToThisDayOfTheMonth: { thisMonth: 9, lastMonth: 6, lastYear: 0 },
  reviews: {
    recentUnanswered: 12,
    latest: [{ createdAt: new Date(0), stars: 2, answered: false, text: 'Waited 40 minutes.' }],
  },
  figures: {
    dataThrough: '2026-03-07',
    thisMonthSoFar: { calls: 731, routeRequests: 519, estimatedSales: 452_300 },
    allOfLastMonth: { calls: 650, routeRequests: 0, estimatedSales: 1_234_000 },
    lastThreeMonths: { profileActivity: { totals: { views: 9100 }, previous: null } },
    mapsRanks: [{ keyword: 'ramen', rank: 14 }],
    namedByAiAssistants: [{ keyword: 'ramen', shareOfAnswers: 1 / 3 }],
  },
  firstMenuItems: [{ name: 'Shoyu', price: '900 JPY' }],
};

test.each([
  ['en', 'Through March 7, 2026, Noodle 88 had **731** calls and 519 route requests.'],
  ['en', 'Calls are up 81 (12%, or 12.5%) on last month’s 650.'],
  ['en', 'About 9,000 views in 3 months, or 9.1k. Sales were roughly ¥1.2 million.'],
  ['en', 'Your rating is 4.3 out of 5. You need 44 more 5-star reviews, 0.11 in rating.'],
  ['en', 'You rank 14th, and 33% of AI answers name you. Reviews praise the ¥900 bowl.'],
  ['en', '1. Post 2 times a week for more views.\n2. Answer reviews within 24 hours.'],
  ['en', 'Add 3–5 photos. Ask 5 guests a day for a review. Aim for 20 new reviews.'],
  ['en', 'Here are 4 ways to get more calls: post at 11:30 or 6 pm.'],
  ['ja', '2026年3月7日までの電話は７３１件、推定売上は約45万円（452,300円）です。'],
  ['ja', '週2回投稿し、写真を3枚足して表示を増やしましょう。星5の口コミ20件を目指しましょう。'],
  ['es', 'Hasta el 7 de marzo de 2026 tu nota es 4,29 y llevas 9.100 visualizaciones.'],
  ['es', 'Las llamadas suben un 12,5 %. Publica 2 o 3 veces por semana y tendrás más clics.'],
])('true figures and advice pass in %s: %s', (language, answer) => {
  expect(unbackedFigures(answer, facts, language)).toEqual([]);
});

test.each([
  ['en', 'You had **850** calls, up 31%. Yes, 850.', ['850', '31%']],
  ['en', 'You had 519 calls. Route requests rose to 731.', ['519', '731']],
  ['en', 'Nearly 1,000 calls brought in ¥520,000.', ['1,000', '¥520,000']],
  ['en', 'You have 2 unanswered reviews. You rank 3rd. Your rating is 4.0.', ['2', '3', '4.0']],
  ['en', 'You get 8 calls a day. 340 customers came, and 9% returned.', ['8', '340', '9%']],
  ['en', 'Your profile was shown 4,502 times a month.', ['4,502']],
  ['ja', '電話は、8回でした。推定売上は６０万円、評価は4.6です。', ['8', '60万円', '4.6']],
  ['es', 'Tienes 1.500 llamadas y una valoración de 4,7 estrellas.', ['1.500', '4,7']],
])('invented or misplaced figures are named in %s: %s', (language, answer, unbacked) => {
  expect(unbackedFigures(answer, facts, language)).toEqual(unbacked);
});

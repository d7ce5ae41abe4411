import { listDays } from '@shopbell/shared/numbers/calendar';
import type { StandInClient } from '../../dev/stand-in/client';

/** Steady days from January 2025, which step up on 24 April 2026. */
const metricsThrough = (to: string, times = 1) =>
  listDays({ from: '2025-01-01', to }).map(date => {
    const figures = date < '2026-04-24' ? [400, 3, 10, 5] : [500, 4, 12, 7];
    const [views, calls, routes, web] = figures.map(figure => figure * times);
    return { date, views, mapsViews: views * 0.6, calls, routes, web };
  });

const review = (day: string, stars: number, fields = {}) => ({
  externalId: day,
  createdAt: `${day}T03:00:00Z`,
  stars,
  ...fields,
});

/** A mean of 4.2, from three reviews in May 2026, one a month before and one a year before. */
const reviews = [
  review('2025-05-10', 4),
  review('2026-04-10', 4),
  review('2026-05-05', 5, { reply: 'Thank you!', repliedAt: '2026-05-05T06:00:00Z' }),
  review('2026-05-12', 3),
  review('2026-05-18', 5, {
    author: 'Camille R.',
    comment: 'Le bouillon est délicieux et le service très gentil.',
  }),
];

const searchTerms = [
  { text: 'ramen kyoto', month: '2026-04', count: 820 },
  { text: 'late night gyoza', month: '2026-04', count: 64 },
];

const shops = {
  new: { today: '2026-05-23', reviews: [] },
  'first-of-month': { today: '2026-06-01', reviews, metrics: metricsThrough('2026-05-29') },
  full: {
    today: '2026-05-23',
    reviews,
    searchTerms,
    keywords: ['ramen kyoto'],
    metrics: metricsThrough('2026-05-20'),
  },
  huge: { today: '2026-05-23', reviews, metrics: metricsThrough('2026-05-20', 43_210) },
};

/** Moves the clock to the shop's day, and adds it with figures that can be checked by hand. */
export async function addFigureShop(api: StandInClient, kind: keyof typeof shops, options = {}) {
  const { today, ...state } = shops[kind];
  await api.settle(`${today}T03:00:00Z`);
  const shop = await api.addShop({ ...state, ...options });
  await api.settle();
  return shop;
}

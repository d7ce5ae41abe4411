import { expect, test } from 'vitest';
import { analyticsApi } from '@shopbell/shared/api/analytics';
import { reviewsApi } from '@shopbell/shared/api/reviews';
import { AppError } from '../app-error';
import { readQuery } from './read-query';

const read = ({ path, input }, query) => readQuery(path, input, query);

test('the same query is read by the rules of each route, every time', () => {
  const query = { months: '12', limit: '5' };
  for (let round = 0; round < 2; round++) {
    expect(read(analyticsApi.metrics, query)).toEqual({ months: 12 });
    expect(read(reviewsApi.list, query)).toEqual({ limit: 5 });
    expect(() => read(reviewsApi.queue, query)).toThrow(AppError);
  }
});

test('a handler cannot change what the next caller gets', () => {
  expect(() => (read(reviewsApi.list, { stars: '5' }).stars = 1)).toThrow(TypeError);
});

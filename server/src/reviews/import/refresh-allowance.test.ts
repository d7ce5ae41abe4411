import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE } from '@shopbell/shared/durations';
import { RefreshAllowance } from './refresh-allowance';

let allowance;
beforeEach(() => {
  vi.useFakeTimers();
  allowance = new RefreshAllowance({ GOOGLE_REQUESTS_PER_MINUTE: 300 });
});
afterEach(() => vi.useRealTimers());

const granted = async shopIds =>
  (await Promise.all(shopIds.map(shopId => allowance.take(shopId)))).filter(Boolean).length;

test('one shop gets six refreshes a minute, and leaves the others theirs', async () => {
  expect(await granted(Array(500).fill('eager'))).toBe(6);
  expect(await granted(['other'])).toBe(1);
  vi.advanceTimersByTime(MINUTE);
  expect(await granted(['eager'])).toBe(1);
});

test('all shops together get a fifth of the budget', async () => {
  expect(await granted(Array.from({ length: 500 }, (_, index) => `shop ${index}`))).toBe(60);
});

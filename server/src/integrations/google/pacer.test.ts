import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE, SECOND } from '@shopbell/shared/durations';
import { Pacer } from './pacer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function busyPacer(perMinute) {
  const pacer = new Pacer(perMinute);
  const served = vi.fn();
  for (let request = 0; request < 2000; request++) void pacer.backgroundTurn().then(served);
  return { pacer, served };
}

test.each([10, 90, 300, 600])('spreads %i requests evenly over a minute', async perMinute => {
  const { served } = busyPacer(perMinute);
  await vi.advanceTimersByTimeAsync(SECOND - 1);
  expect(served).toHaveBeenCalledTimes(Math.ceil(perMinute / 60));
  await vi.advanceTimersByTimeAsync(MINUTE - 1.5 * SECOND);
  expect(served).toHaveBeenCalledTimes(perMinute);
});

test('lets a person past minutes of waiting background work within a second', async () => {
  const { pacer } = busyPacer(300);
  await vi.advanceTimersByTimeAsync(2.5 * SECOND);
  const person = vi.fn();
  void pacer.nextTurn().then(person);
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(person).toHaveBeenCalled();
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fiveStarsNeeded, goalProgress, nextGoal, shownMean } from './rating-goal';

const anyRatings = fc
  .integer({ min: 1, max: 20_000 })
  .chain(count => fc.integer({ min: count, max: count * 5 }).map(starSum => ({ count, starSum })));

test.each([
  [420, 100, 43],
  [423, 100, 44],
  [495, 100, 50],
  [500, 100, 50],
  [22, 10, 23],
  [0, 0, null],
])('%i stars over %i reviews give a first goal of %s tenths', (starSum, count, goal) => {
  expect(nextGoal(null, { starSum, count })).toBe(goal);
});

test('a mean of 4.296 has not reached 4.3, and is not shown as if it had', () => {
  const ratings = { starSum: 4296, count: 1000 };
  expect(nextGoal(43, ratings)).toBe(43);
  expect(shownMean(ratings)).toBe(4.29);
  expect(goalProgress(43, ratings)).toBeCloseTo(0.98);
});

test.each([
  [430, 44],
  [461, 47],
  [390, 43],
  [500, 50],
])('with %i stars over 100 reviews, a goal of 4.3 becomes %i tenths', (starSum, goal) => {
  expect(nextGoal(43, { starSum, count: 100 })).toBe(goal);
});

test('5.0 is reached only by a perfect record', () => {
  expect(fiveStarsNeeded(50, { starSum: 50, count: 10 })).toBe(0);
  expect(fiveStarsNeeded(50, { starSum: 49, count: 10 })).toBeNull();
});

test('the five-star reviews needed step the goal up, and one fewer does not', () => {
  fc.assert(
    fc.property(anyRatings, ({ count, starSum }) => {
      const goal = nextGoal(null, { count, starSum });
      fc.pre(goal < 50);
      const needed = fiveStarsNeeded(goal, { count, starSum });
      const after = more => nextGoal(goal, { count: count + more, starSum: starSum + 5 * more });
      expect(after(needed)).toBeGreaterThan(goal);
      expect(after(needed - 1)).toBe(goal);
    }),
    { numRuns: 1000 },
  );
});

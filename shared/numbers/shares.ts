/** Null where the whole is zero, which shows as a dash. */
export const percentOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : (part * 100) / whole;

/** From 400 to 450 is 12.5. Null where there was nothing before. */
export const percentChange = (before: number, now: number): number | null =>
  percentOf(now - before, before);

/** For a context that a screen cannot be shown without. */
export function required<Value>(value: Value | null | undefined, source: string): Value {
  if (value === null || value === undefined) throw new Error(`This must be used inside ${source}`);
  return value;
}

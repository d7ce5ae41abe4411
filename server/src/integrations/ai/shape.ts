/** A structured answer, declared once: the schema that the model gets, and the check of its reply. */
export interface Shape<Value> {
  schema: Record<string, unknown>;
  fits: (value: unknown) => value is Value;
}

export type ValueOf<S> = S extends Shape<infer Value> ? Value : never;

const text: Shape<string> = {
  schema: { type: 'string' },
  // PostgreSQL could store neither NUL nor half a surrogate pair.
  fits: (value): value is string =>
    typeof value === 'string' && !value.includes('\0') && value.isWellFormed(),
};

const oneOf = <const Choice extends string>(choices: readonly Choice[]): Shape<Choice> => ({
  schema: { type: 'string', enum: choices },
  fits: (value): value is Choice => choices.some(choice => choice === value),
});

const listOf = <Item>(item: Shape<Item>): Shape<Item[]> => ({
  schema: { type: 'array', items: item.schema },
  fits: (value): value is Item[] => Array.isArray(value) && value.every(item.fits),
});

/** Every field is required and no other is allowed, as OpenAI's strict mode demands. */
function record<Value extends object>(fields: {
  [Name in keyof Value]: Shape<Value[Name]>;
}): Shape<Value> {
  const entries = Object.entries<Shape<unknown>>(fields);
  return {
    schema: {
      type: 'object',
      properties: Object.fromEntries(entries.map(([name, { schema }]) => [name, schema])),
      required: Object.keys(fields),
      additionalProperties: false,
    },
    fits: (value): value is Value =>
      value instanceof Object &&
      entries.every(([name, { fits }]) => fits(Reflect.get(value, name))),
  };
}

export const shape = { text, oneOf, listOf, record };

import { getMetadataStorage } from 'class-validator';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { servedRoutes } from '../helpers/served-routes';
import { ownStandIn } from '../helpers/stand-in';
import { addFurnishedShop, audienceByRoute } from './routes';

const { api, standIn } = await ownStandIn();
const { shop, ids } = await addFurnishedShop({ api, standIn });
const routes = servedRoutes(standIn.app);

const awkward = fc.oneof(
  fc.constantFrom(
    null,
    '',
    ' ',
    'a\0',
    '\ud800',
    '%_\\',
    "'; --",
    '0000-00-00',
    '2027-02-30',
    'x'.repeat(9000),
  ),
  fc.constantFrom(
    -1,
    0.5,
    2 ** 31,
    1e308,
    true,
    [],
    [null],
    [[]],
    [{}],
    {},
    { length: 1 },
    { constructor: 1 },
  ),
  fc.constant(JSON.parse(`${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`)),
  fc.constantFrom('text', 'en', 1, shop.shopId),
  fc.jsonValue({ maxDepth: 2 }),
);

const fieldsOf = shape =>
  getMetadataStorage()
    .getTargetValidationMetadatas(shape, '', false, false)
    .map(rule => rule.propertyName);

const callerOf = name =>
  api.as(
    ['agencyUsers', 'overseers'].includes(audienceByRoute[name]) ? shop.agencyToken : shop.token,
  );

test.each(routes.filter(route => route.endpoint.input))(
  '$name never answers bad input with a 500',
  async ({ name, endpoint }) => {
    const inputs = fc.record(
      Object.fromEntries(fieldsOf(endpoint.input).map(field => [field, awkward])),
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(inputs, async input => {
        expect((await callerOf(name).attempt(endpoint, { ...ids, ...input })).status).not.toBe(500);
      }),
      { numRuns: 40, endOnFailure: true },
    );
  },
);

test.each(routes.filter(route => route.endpoint.path.includes(':')))(
  '$name refuses a malformed id',
  async ({ name, endpoint }) => {
    for (const [, parameter] of endpoint.path.matchAll(/:(\w+)/g)) {
      const { status } = await callerOf(name).attempt(endpoint, {
        ...ids,
        [parameter]: 'no\0such id',
      });
      expect([403, 404, 422], parameter).toContain(status);
    }
  },
);

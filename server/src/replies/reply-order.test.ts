import fc from 'fast-check';
import { expect, test } from 'vitest';
import { objectionTo } from './reply-order';

const replyText = fc.constantFrom('Merci.', 'Thank you.');
const content = { stars: fc.constantFrom(1, 5), text: fc.constantFrom('', 'Très bon.') };
const version = fc.constantFrom(1, 2);
const moderation = fc.constantFrom('pending', 'approved', 'rejected');

/** Orders of this kind that meet no objection, with the review as known and as found. */
const allowed = (...actions) =>
  fc
    .record({
      order: fc.record({ action: fc.constantFrom(...actions), reviewVersion: version }),
      known: fc.record({ ...content, version, replyText: fc.option(replyText) }),
      found: fc.record({
        ...content,
        reply: fc.option(fc.record({ text: replyText, moderation })),
      }),
    })
    .filter(({ order, known, found }) => !objectionTo(order, known, found));

test('a send replaces only a rejected reply', () => {
  fc.assert(
    fc.property(allowed('send'), ({ found }) => {
      expect([undefined, 'rejected']).toContain(found.reply?.moderation);
    }),
  );
});

test('an edit or a deletion touches only the reply that was known', () => {
  fc.assert(
    fc.property(allowed('edit', 'delete'), ({ known, found }) => {
      expect(found.reply.text).toBe(known.replyText);
    }),
  );
});

test('text is published only under the review that its writer saw', () => {
  fc.assert(
    fc.property(allowed('send', 'edit'), ({ order, known, found: { stars, text } }) => {
      expect(known).toMatchObject({ stars, text, version: order.reviewVersion });
    }),
  );
});

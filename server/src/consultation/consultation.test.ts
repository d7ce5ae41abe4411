import { expect, test } from 'vitest';
import { consultationApi } from '@shopbell/shared/api/consultation';
import { simulationApi } from '@shopbell/shared/api/simulation';
import { MINUTE } from '@shopbell/shared/durations';
import { Unfinished } from '../../../dev/fakes/ai/fake-task';
import { addTestUser } from '../../../dev/stand-in/test-users';
import { draftingStandIn, heldAnswer, until } from '../../../test/helpers/drafting';
import { eventsOf } from '../../../test/helpers/event-stream';
import { StaffGrantEntity } from '../access/entities/staff-grant.entity';

const { api, standIn, ai, shopWith } = await draftingStandIn();
const { clock, database } = standIn;

const metrics = [{ date: '2026-03-02', views: 9100, calls: 731, routes: 519, web: 40 }];
const lastData = () => ai.requestsFor('consultation').at(-1).data;

function chatOf(asker, shopId) {
  return {
    ask(message) {
      clock.hold(clock.after(MINUTE));
      return asker.call(consultationApi.ask, { shopId, message });
    },
    stream: (message, signal?) =>
      fetch(`${api.url}/ai/chat`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${asker.token}`,
          accept: 'text/event-stream',
          'content-type': 'application/json',
        },
        body: JSON.stringify({ shopId, message }),
        signal,
      }),
    questions: async () =>
      (await asker.call(consultationApi.history, { shopId })).items.map(turn => turn.question),
  };
}

async function ownersChat(options = {}) {
  const review = { author: 'Marie Dubois', comment: 'A wonderful evening. Marie Dubois' };
  const { owner, shopId } = await shopWith([review], { language: 'en', metrics, ...options });
  return { ...chatOf(owner, shopId), owner, shopId };
}

async function staffChat(shopId, permissions) {
  const { userId, token } = await addTestUser(standIn, { role: 'staff', language: 'en' });
  const grant = granted =>
    database.repository(StaffGrantEntity).save({ userId, shopId, permissions: granted });
  await grant(permissions);
  return { ...chatOf(api.as(token), shopId), grant };
}

test('the model gets the shop’s real figures, in whole currency units, and no reviewer’s name', async () => {
  const { ask, owner, shopId } = await ownersChat({ currency: 'EUR', displayLanguage: 'es' });
  await owner.call(simulationApi.save, { shopId, averageSpend: 1250, conversionPercent: 10 });
  const { text, unbackedFigures } = await ask('¿Cómo va el mes?');

  expect(lastData().facts).toMatchObject({
    today: '2026-03-10',
    rating: { average: 5, reviewCount: 1 },
    reviews: { latest: [{ stars: 5, text: expect.stringContaining('wonderful') }] },
    figures: { thisMonthSoFar: { calls: 731, routeRequests: 519, estimatedSales: 1562.5 } },
  });
  expect(JSON.stringify(lastData())).not.toContain('Dubois');
  expect(ai.requestsFor('consultation')[0].instructions).toContain('in Spanish');
  expect(text).toContain('731');
  expect(unbackedFigures).toEqual([]);
});

test('a figure that the model was not told is named, in the history too', async () => {
  const { ask, owner, shopId } = await ownersChat();
  ai.script('consultation', ['You had 731 calls and 2,400 route requests. Post 2 times a week.']);
  expect((await ask('Figures?')).unbackedFigures).toEqual(['2,400']);
  expect((await owner.call(consultationApi.history, { shopId })).items).toMatchObject([
    { unbackedFigures: ['2,400'] },
  ]);

  // Or staff could have a guess at a hidden figure confirmed.
  const staff = await staffChat(shopId, ['posts']);
  expect((await staff.ask('Figures?')).unbackedFigures).toEqual(['731', '2,400']);
});

test('it streams, remembers the conversation, and keeps one for each user', async () => {
  const chat = await ownersChat();
  const events = await eventsOf(await chat.stream('First?'));
  const result = events.pop();
  expect(events.length).toBeGreaterThan(5);
  expect(result).toMatchObject({ event: 'result', text: events.map(({ text }) => text).join('') });

  await chat.ask('Second?');
  expect(lastData().earlier).toEqual([{ question: 'First?', answer: result.text }]);
  const staff = await staffChat(chat.shopId, ['reviews']);
  await staff.ask('Mine?');
  expect(lastData().earlier).toEqual([]);
  expect(await chat.questions()).toEqual(['Second?', 'First?']);

  await chat.owner.call(consultationApi.clear, { shopId: chat.shopId });
  expect(await chat.questions()).toEqual([]);
  expect(await staff.questions()).toEqual(['Mine?']);
});

test('staff get only what their grant shows, in the history too once it is narrowed', async () => {
  const staff = await staffChat((await ownersChat()).shopId, ['analytics', 'reviews']);
  expect((await staff.ask('Sales?')).text).toContain('731');

  await staff.grant(['posts']);
  ai.script('consultation_actions', [{ actions: [{ title: 'See sales', screen: 'simulation' }] }]);
  const { actions } = await staff.ask('Repeat that');

  expect(JSON.stringify(lastData())).not.toMatch(/731|519|9100|sales|wonderful|todos/i);
  expect(actions).toEqual([{ title: 'See sales', target: null }]);
  expect(await staff.questions()).toEqual(['Repeat that']);
});

test('next actions are at most three that fit a to-do, and the answer survives without them', async () => {
  const { ask } = await ownersChat();
  const titles = [' ', 'x'.repeat(101), 'a', 'b', 'c', 'd'];
  ai.script('consultation_actions', [
    { actions: titles.map(title => ({ title, screen: 'menu' })) },
    'not JSON',
  ]);

  expect((await ask('Next?')).actions).toEqual(
    [...'abc'].map(title => ({ title, target: 'menu' })),
  );
  expect(await ask('And?')).toMatchObject({ text: expect.stringContaining('731'), actions: [] });
});

test('an answer that is cut off or stopped is not stored', async () => {
  const { owner, shopId, stream, questions } = await ownersChat();
  const held = heldAnswer();
  ai.script('consultation', [new Unfinished('You should', 'length'), held.answer]);
  expect(await owner.attempt(consultationApi.ask, { shopId, message: 'Cut?' })).toMatchObject({
    status: 502,
    body: { code: 'ai_cut_off' },
  });

  const stop = new AbortController();
  await stream('Stopped?', stop.signal);
  const request = await until(() => ai.requestsFor('consultation')[1]);
  stop.abort();
  await until(() => request.abandoned);
  held.release('Too late.');
  expect(await questions()).toEqual([]);
});

import fc from 'fast-check';
import { CallFailure } from '../callFailure';
import { DraftKeeper } from './DraftKeeper';
import { Redrafter } from './Redrafter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const failure = (status, code = 'internal', details = undefined) =>
  new CallFailure(status, { code, message: code, details });

/** A device and a server that keep one draft by the real server's rule. */
function createWorld() {
  const kept = new Map();
  const device = {
    getItem: async key => kept.get(key) ?? null,
    setItem: async (key, value) => void kept.set(key, value),
    removeItem: async key => void kept.delete(key),
  };
  const server = {
    draft: { text: 'AI', lang: 'fr', version: 1, edited: false },
    health: 'well',
    write: (text, edited = true) =>
      (server.draft = { text, edited, lang: 'fr', version: server.draft.version + 1 }),
    save: jest.fn(async ({ text, version }) => {
      if (server.health === 'down') throw failure(500);
      if (text === 'too long') throw failure(422);
      if (text !== server.draft.text) {
        if (version !== server.draft.version) throw failure(409, 'draft_conflict', server.draft);
        server.write(text);
      }
      if (server.health === 'mute') throw CallFailure.unanswered('timeout');
      return server.draft;
    }),
  };

  async function startApp() {
    jest.clearAllTimers();
    const keeper = new DraftKeeper('key', { device, saveOnServer: server.save });
    keeper.receive(server.draft);
    await keeper.save();
    return keeper;
  }
  return { kept, server, startApp };
}

async function running() {
  const world = createWorld();
  return { ...world, keeper: await world.startApp() };
}

const type = (keeper, text) => keeper.type({ text, lang: 'fr' });
const onScreen = ({ state }) => (state.get().edit ?? state.get().stored).text;

describe('an edit', () => {
  test('is on the device at once, and moves to the server after a pause', async () => {
    const { keeper, kept, server } = await running();
    type(keeper, 'M');
    type(keeper, 'Merci');
    expect(kept.get('key')).toContain('Merci');
    expect(server.save).not.toHaveBeenCalled();

    await jest.runAllTimersAsync();
    expect(server.save.mock.calls).toEqual([[{ text: 'Merci', lang: 'fr', version: 1 }]]);
    expect(kept.size).toBe(0);
  });

  test('made during a save follows it', async () => {
    const { keeper, server } = await running();
    server.save.mockImplementationOnce(async ({ text }) => {
      type(keeper, 'AI');
      keeper.receive(server.draft);
      return server.write(text);
    });
    type(keeper, 'AI!');
    await keeper.save();
    expect(server.draft).toMatchObject({ text: 'AI', version: 3 });
  });

  test('that the server refuses does not hold up the next', async () => {
    const { keeper, server } = await running();
    type(keeper, 'too long');
    await keeper.save();
    expect(keeper.state.get().saveFailed).toBe(true);
    type(keeper, 'short');
    await keeper.save();
    expect(server.draft.text).toBe('short');
  });

  test('outranks a draft that the AI stored meanwhile', async () => {
    const { keeper, server } = await running();
    type(keeper, 'mine');
    keeper.receive(server.write('late AI', false));
    await keeper.save();
    expect([onScreen(keeper), server.draft.text]).toEqual(['mine', 'mine']);
  });

  test('never writes over another person’s until told to, across a restart too', async () => {
    const { keeper, server, startApp } = await running();
    type(keeper, 'mine');
    const theirs = server.write('theirs');
    keeper.receive(theirs);
    await keeper.save();

    const restarted = await startApp();
    expect(restarted.state.get()).toMatchObject({ edit: { text: 'mine' }, rival: theirs });
    expect(server.draft).toBe(theirs);
    await restarted.overrule(theirs);
    expect(server.draft.text).toBe('mine');
  });

  test('that was given up in a conflict comes back with undo', async () => {
    const { keeper, server, kept } = await running();
    type(keeper, 'mine');
    keeper.adopt(server.write('theirs'));
    expect([onScreen(keeper), kept.size]).toEqual(['theirs', 0]);
    keeper.undo();
    await keeper.save();
    expect(server.draft.text).toBe('mine');
  });

  test('is never lost, nor taken for a rival’s, through any failures and restarts', async () => {
    const steps = fc.array(
      fc.record({
        text: fc.constantFrom('AI', 'a', 'b', 'c', ''),
        health: fc.constantFrom('well', 'down', 'mute'),
        next: fc.constantFrom('type on', 'pause', 'restart'),
      }),
      { minLength: 1 },
    );
    const property = fc.asyncProperty(steps, async story => {
      const { server, kept, startApp } = createWorld();
      let keeper = await startApp();
      for (const { text, health, next } of story) {
        server.health = health;
        type(keeper, text);
        if (next === 'pause') await keeper.save();
        if (next === 'restart') keeper = await startApp();
        keeper.receive(server.draft);
        expect([onScreen(keeper), keeper.state.get().rival]).toEqual([text, null]);
      }
      server.health = 'well';
      await keeper.save();
      expect([server.draft.text, kept.size]).toEqual([story.at(-1).text, 0]);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the AI', () => {
  async function writing() {
    const world = await running();
    const model = {};
    const redrafter = new Redrafter(
      world.keeper,
      (_, { onProgress }) =>
        new Promise((finish, fail) => Object.assign(model, { onProgress, finish, fail })),
    );
    const ended = redrafter.start({ rewrite: 'warmer' }, 'AI');
    await jest.runAllTimersAsync();
    return { ...world, redrafter, model, ended };
  }

  test('streams a preview that a retry clears, and only its result becomes the draft', async () => {
    const { keeper, server, redrafter, model, ended } = await writing();
    model.onProgress({ kind: 'text', text: 'Dear [Name]' });
    model.onProgress({ kind: 'restart' });
    model.onProgress({ kind: 'text', text: 'Mer' });
    model.onProgress({ kind: 'text', text: 'ci' });
    expect([redrafter.state.get().preview, onScreen(keeper)]).toEqual(['Merci', 'AI']);

    model.finish(server.write('Merci !', false));
    await ended;
    expect(onScreen(keeper)).toBe('Merci !');
  });

  test('cannot replace what was typed after it was stopped', async () => {
    const { keeper, server, redrafter, model, ended } = await writing();
    redrafter.stop();
    type(keeper, 'mine');
    model.onProgress({ kind: 'text', text: 'late' });
    model.finish(server.write('late', false));
    await ended;
    expect([redrafter.state.get().stage, onScreen(keeper)]).toEqual(['idle', 'mine']);
  });

  test('leaves the text and the wish in place when it fails', async () => {
    const { keeper, redrafter, model, ended } = await writing();
    model.fail(failure(502));
    await ended;
    expect(redrafter.state.get()).toMatchObject({ stage: 'failed', wish: { rewrite: 'warmer' } });
    expect(onScreen(keeper)).toBe('AI');
  });

  test('is not asked while a conflict is open', async () => {
    const { keeper, server } = await running();
    const askModel = jest.fn();
    type(keeper, 'mine');
    server.write('theirs');
    await new Redrafter(keeper, askModel).start({}, 'mine');
    expect(askModel).not.toHaveBeenCalled();
  });
});

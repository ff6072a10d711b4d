import { EngineError } from '@/src/engine/protocol/errors';
import { fromFrame, toFrame } from '@/src/engine/protocol/frames';
import { createPeer } from '@/src/engine/protocol/peer';
import { createSupervisor, SILENCE_LIMIT_SECONDS } from '@/src/infrastructure/engineClient/supervisor';
import { logErrorsTo } from '@/src/shared/log';

const LIMIT_MS = SILENCE_LIMIT_SECONDS * 1000;
const never = () => new Promise(() => {});

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** An engine whose every call is `search`, behind the same frames as on a phone. */
function setUp(search) {
  const lives = [];
  const app = { inForeground: true };
  const supervisor = createSupervisor(
    (events) => {
      const life = { ...events, number: lives.length + 1, terminated: false };
      const across = (receive) => (message) =>
        void Promise.resolve().then(() => life.terminated || receive(fromFrame(toFrame(message))));
      const engine = createPeer(
        across((message) => peer.receive(message)),
        {
          search: (params, signal) => search(params, life, signal),
        },
      );
      const peer = createPeer(across(engine.receive), {});
      lives.push(life);
      return { peer, terminate: () => (life.terminated = true) };
    },
    { inForeground: () => app.inForeground, screenIsWaiting: () => true },
  );
  const ask = (params = {}, signal?) =>
    supervisor.call('search', params, signal).catch((error) => error.code);
  return { supervisor, lives, app, ask };
}

test('starts the engine on the first call, and passes on answers and refusals', async () => {
  const { lives, ask } = setUp(async (params) =>
    params.base64 ? params : Promise.reject(new EngineError('password')),
  );
  expect(lives).toHaveLength(0);
  expect(await ask({ text: 'two\nlines', base64: 'AAAA' })).toEqual({ text: 'two\nlines', base64: 'AAAA' });
  expect(await ask()).toBe('password');
  expect(lives).toHaveLength(1);
});

test('a job that kills the engine is tried twice, and the one beside it still succeeds', async () => {
  const { lives, ask } = setUp(async ({ fatal }, life) => (fatal ? life.onDeath() : 'fine'));
  expect(await Promise.all([ask({ fatal: true }), ask()])).toEqual(['engine-stopped', 'fine']);
  expect(lives.map(({ terminated }) => terminated)).toEqual([true, true, false]);
});

test('a silent engine is replaced, counting only time in the foreground', async () => {
  const { lives, app, ask } = setUp(async (_, life) => (life.number === 1 ? never() : 'fine'));
  const answer = ask();
  app.inForeground = false;
  await jest.advanceTimersByTimeAsync(LIMIT_MS * 10);
  expect(lives).toHaveLength(1);
  app.inForeground = true;
  await jest.advanceTimersByTimeAsync(LIMIT_MS);
  expect(await answer).toBe('fine');
  expect(jest.getTimerCount()).toBe(0);
});

test('a long job is left alone while the engine shows signs of life', async () => {
  const { lives, ask } = setUp(never);
  ask();
  for (let beat = 0; beat < 5; beat++) {
    await jest.advanceTimersByTimeAsync(LIMIT_MS / 2);
    lives[0].onMessage();
  }
  expect(lives).toHaveLength(1);
});

test('cancelling reaches the job inside the engine', async () => {
  const { ask } = setUp(
    (_, __, signal) =>
      new Promise((___, reject) => (signal.onabort = () => reject(new EngineError('cancelled')))),
  );
  const controller = new AbortController();
  const answer = ask({}, controller.signal);
  controller.abort();
  expect(await answer).toBe('cancelled');
});

test('a memory warning ends an idle engine, and spares a working one', async () => {
  const { supervisor, lives, ask } = setUp(async ({ long }) => (long ? never() : 'fine'));
  await ask();
  supervisor.releaseMemory();
  ask({ long: true });
  supervisor.releaseMemory();
  expect(lives.map(({ terminated }) => terminated)).toEqual([true, false]);
});

test('a bug in the engine is reported as one, once, and leaves the engine running', async () => {
  const seen = { links: 0, calls: 0, log: [] };
  logErrorsTo((_during, error) => seen.log.push(error.message));
  const supervisor = createSupervisor(
    () => {
      seen.links++;
      const peer = createPeer((message) => engine.receive(message), {});
      const engine = createPeer(peer.receive, { index: async ({ book }) => seen.calls++ + book.size });
      return { peer, terminate() {} };
    },
    { inForeground: () => true, screenIsWaiting: () => true },
  );
  await expect(supervisor.call('index', {})).rejects.toMatchObject({ code: 'unexpected' });
  await supervisor.call('index', { book: { size: 1 } });
  expect(seen).toEqual({ links: 1, calls: 2, log: [expect.stringMatching(/^TypeError/)] });
});

test('an engine that is deaf in unwanted work is replaced for the page on screen', async () => {
  const { lives, ask } = setUp(async (_, life) => (life.number === 1 ? never() : 'fine'));
  const controller = new AbortController();
  const unwanted = ask({}, controller.signal);
  lives[0].onMessage();
  controller.abort();
  const wanted = ask();
  await jest.advanceTimersByTimeAsync(1000);
  expect([await unwanted, await wanted]).toEqual(['cancelled', 'fine']);
});

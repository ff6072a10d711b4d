import { EngineError } from '@/src/engine/protocol/errors';
import { createJobQueue } from '@/src/infrastructure/engineClient/jobQueue';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

function setUp() {
  const queue = createJobQueue(() => true);
  const started = [];
  const runs = {};
  const add = (key, priority, signal?, dispensable?) =>
    queue.run(key, { priority, signal, dispensable }, (stop) => {
      started.push(key);
      return new Promise((resolve, reject) => (runs[key] = { resolve, reject, stop }));
    });
  const finish = async (...keys) => {
    for (const key of keys) runs[key].resolve(`${key} done`);
    await jest.advanceTimersByTimeAsync(0);
  };
  return { queue, started, runs, add, finish };
}

test('runs two jobs of a priority at once, and the most urgent first', async () => {
  const { started, add, finish } = setUp();
  ['a', 'b', 'c'].forEach((key) => add(key, 'screen'));
  add('index', 'background');
  add('cover', 'visible');
  add('next', 'neighbour');
  expect(started).toEqual(['a', 'b']);
  await finish('a', 'b');
  expect(started).toEqual(['a', 'b', 'c']);
  for (const key of ['c', 'next', 'cover']) await finish(key);
  expect(started.slice(3)).toEqual(['next', 'cover', 'index']);
});

test('the page on screen never waits for lesser work', () => {
  const { started, add } = setUp();
  ['a', 'b', 'c'].forEach((key) => add(key, 'background'));
  add('page', 'screen');
  expect(started).toEqual(['a', 'b', 'page']);
});

test('callers share a job, which takes the most urgent of their priorities', async () => {
  const { started, add, finish } = setUp();
  add('busy', 'neighbour');
  const answers = [add('page', 'background'), add('page', 'screen')];
  expect(started).toEqual(['busy', 'page']);
  await finish('page');
  expect(await Promise.all(answers)).toEqual(['page done', 'page done']);
});

test('a cancelled job is dropped, unless another caller waits for it', async () => {
  const { started, add, finish } = setUp();
  const controller = new AbortController();
  add('busy', 'screen');
  const cancelled = [add('alone', 'visible', controller.signal), add('shared', 'visible', controller.signal)];
  add('shared', 'visible');
  controller.abort();
  cancelled.push(add('late', 'screen', controller.signal));
  for (const call of cancelled) await expect(call).rejects.toMatchObject({ code: 'cancelled' });
  await finish('busy');
  expect(started).toEqual(['busy', 'shared']);
});

test('a running job is told to stop, and runs again for a caller who came too late to keep it', async () => {
  const { started, runs, add, finish } = setUp();
  const controller = new AbortController();
  const first = add('page', 'screen', controller.signal);
  controller.abort();
  await expect(first).rejects.toMatchObject({ code: 'cancelled' });
  expect(runs.page.stop.aborted).toBe(true);

  const second = add('page', 'screen');
  runs.page.reject(new EngineError('cancelled'));
  await finish();
  await finish('page');
  expect([started, await second]).toEqual([['page', 'page'], 'page done']);
});

test('a failure reaches its callers and frees its place', async () => {
  const { started, runs, add } = setUp();
  const failing = add('bad', 'screen');
  add('next', 'neighbour');
  runs.bad.reject(new EngineError('bad-page'));
  await expect(failing).rejects.toMatchObject({ code: 'bad-page' });
  expect(started).toEqual(['bad', 'next']);
});

test('background work waits until pages have stopped turning', async () => {
  const { queue, started, add } = setUp();
  queue.noteTurn();
  add('sizes', 'background');
  for (let turn = 0; turn < 10; turn++) {
    await jest.advanceTimersByTimeAsync(200);
    queue.noteTurn();
  }
  expect(started).toEqual([]);
  await jest.advanceTimersByTimeAsync(500);
  expect(started).toEqual(['sizes']);
});

test('a slow cover is stopped for the page on screen, and then waits behind the other covers', async () => {
  const { started, runs, add, finish } = setUp();
  const slow = add('slow', 'visible');
  await jest.advanceTimersByTimeAsync(2000);
  add('page', 'screen');
  add('quick', 'background');
  expect(runs.slow.stop.aborted).toBe(true);
  runs.slow.reject(new EngineError('cancelled'));
  for (const key of ['page', 'quick', 'slow']) await finish(key);
  expect([started, await slow]).toEqual([['slow', 'page', 'quick', 'slow'], 'slow done']);
});

test('a cover that takes too long is given up, and a page never is', async () => {
  const { runs, add } = setUp();
  const cover = add('cover', 'visible', undefined, true);
  await jest.advanceTimersByTimeAsync(10_000);
  runs.cover.reject(new EngineError('cancelled'));
  await expect(cover).rejects.toMatchObject({ code: 'too-slow' });
  add('page', 'screen');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runs.page.stop.aborted).toBe(false);
});

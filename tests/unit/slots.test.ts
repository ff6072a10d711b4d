import { delay } from '@/src/shared/delay';
import { createLock } from '@/src/shared/slots';

test('a lock runs its tasks one at a time, and goes on after one fails', async () => {
  const inTurn = createLock();
  const steps = [];
  const task = (name: string) => async () => {
    steps.push(`${name} begins`);
    await delay(1);
    steps.push(`${name} ends`);
    if (name === 'first') throw new Error(name);
    return name;
  };
  const results = await Promise.allSettled([inTurn(task('first')), inTurn(task('second'))]);
  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
  expect(steps).toEqual(['first begins', 'first ends', 'second begins', 'second ends']);
});

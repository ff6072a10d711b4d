import { giveWay } from '@/src/infrastructure/files/pacer';
import type { AppThunk } from '@/src/infrastructure/store/state';
import { createLock } from '@/src/shared/slots';

const REST_PER_WORK = 3;
const MAX_REST_MS = 1000;

/**
 * Gathers single items into batches that run one at a time. Each change to the library sorts, draws and
 * stores it again, so a batch is followed by a rest in proportion to its cost: whatever the library's size,
 * most of the thread stays with the user.
 */
export function batched<Item, Result>(handle: (items: Item[]) => AppThunk<Promise<Result[]>>) {
  let gathering: { items: Item[]; results: Promise<Result[]> } | null = null;
  const inTurn = createLock();
  let restUntil = 0;

  return (item: Item): AppThunk<Promise<Result>> =>
    async (dispatch) => {
      async function run(items: Item[]) {
        const rest = Math.min(restUntil - performance.now(), MAX_REST_MS);
        // Even with no rest, what arrives in the same moment joins the batch.
        await (rest > 0 ? giveWay(rest) : null);
        gathering = null;
        const start = performance.now();
        try {
          return await dispatch(handle(items));
        } finally {
          const end = performance.now();
          restUntil = end + Math.min((end - start) * REST_PER_WORK, MAX_REST_MS);
        }
      }

      if (!gathering) {
        const items: Item[] = [];
        gathering = { items, results: inTurn(() => run(items)) };
      }
      const { items, results } = gathering;
      const index = items.push(item) - 1;
      return (await results)[index] as Result;
    };
}

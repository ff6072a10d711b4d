/** Runs at most `size` tasks at once. A higher rank goes first, and equal ranks keep their order. */
export function createSlots(size: number) {
  const waiting: { rank: number; start: () => void }[] = [];
  let free = size;

  return async function inSlot<Result>(task: () => Result | Promise<Result>, rank = 0): Promise<Result> {
    if (free > 0) free--;
    else
      await new Promise<void>((start) => {
        waiting.splice(waiting.findLastIndex((other) => other.rank >= rank) + 1, 0, { rank, start });
      });
    try {
      return await task();
    } finally {
      const next = waiting.shift();
      if (next) next.start();
      else free++;
    }
  };
}

/** Runs tasks one at a time. One that fails holds up no other. */
export const createLock = () => createSlots(1);

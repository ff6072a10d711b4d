import fc from 'fast-check';

import { FAULT_NAMES, OPERATION_NAMES, sweep } from './faultSweep';

/** A seeded sample of the full run's sweep: each operation meets one fault at its first write and a later one. */
const strikes = fc.sample(fc.tuple(fc.constantFrom(...FAULT_NAMES), fc.integer({ min: 2, max: 7 })), {
  seed: 8,
  numRuns: OPERATION_NAMES.length,
});

test.each(OPERATION_NAMES.map((operation, index) => [operation, ...strikes[index]]))(
  '%s loses nothing to %s at writes 1 and %d',
  async (operation: string, fault: string, nth: number) => {
    expect(await sweep(operation, fault, [1, nth])).toBeGreaterThan(0);
  },
);

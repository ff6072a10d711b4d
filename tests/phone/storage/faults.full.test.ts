import { FAULT_NAMES, OPERATION_NAMES, sweep } from './faultSweep';

const EVERY_WRITE = Array.from({ length: 200 }, (_, index) => index + 1);

describe.each(FAULT_NAMES)('%s at every write', (fault) => {
  test.each(OPERATION_NAMES)(
    'of %s loses nothing',
    async (operation) => {
      const strikes = await sweep(operation, fault, EVERY_WRITE);
      expect(strikes).toBeGreaterThan(0);
      expect(strikes).toBeLessThan(EVERY_WRITE.length);
    },
    300_000,
  );
});

import { recoverFiles, recoverRecords } from '@/src/features/storage/data/recovery';
import type { OpeningProblem } from '@/src/features/storage/presentation/StoreProblem';
import { becomeSoleWriter } from '@/src/infrastructure/store/lifecycle';
import { openStore, type AppStore } from '@/src/infrastructure/store/persistence';
import { createCell } from '@/src/shared/cell';
import { logError } from '@/src/shared/log';

import { storeDefinition } from './rootReducer';

/** A read is never given up on, but after this long the user is told what the wait is for. */
const SLOW_MS = 2000;
/** The disk is left to the first covers for this long. */
const QUIET_MS = 1000;

type Opening = { step: 'reading' } | { step: 'open'; store: AppStore } | OpeningProblem;

export const opening = createCell<Opening>({ step: 'reading' });

let started = false;

/** Opens the store once, however often Android recreates the app's views. After a failure it tries again. */
export async function openLibrary() {
  if (started) return;
  started = true;
  const slow = setTimeout(() => opening.set({ step: 'slow' }), SLOW_MS);
  opening.set({ step: 'reading' });
  try {
    await becomeSoleWriter(() => {
      clearTimeout(slow);
      opening.set({ step: 'elsewhere' });
    });
    const store = await openStore(storeDefinition);
    void store
      .dispatch(recoverRecords())
      .then(() => setTimeout(() => store.dispatch(recoverFiles()), QUIET_MS));
    opening.set({ step: 'open', store });
  } catch (error) {
    logError('Opening the library', error);
    started = false;
    opening.set({ step: 'failed', error });
  } finally {
    clearTimeout(slow);
  }
}

import { combineReducers, configureStore, type Reducer, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { toFileError } from '@/src/infrastructure/files/failures';
import { logged } from '@/src/shared/log';

import { FORMAT, splitKey, type Slices } from './format';
import { onLeaving } from './lifecycle';
import { loadLibrary } from './load';
import { createSnapshotKeeper } from './snapshotKeeper';
import type { AppDispatch, RootState } from './state';
import { storageStatusChanged, storageStatusReducer } from './statusSlice';
import type { StoredSchema } from './upgrade';
import { Writer } from './writer';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface StoreDefinition extends StoredSchema {
  /** Each top-level field of these slices is stored as one value. */
  stored: Record<string, Reducer>;
  /** These last only as long as the app runs. */
  passing: Record<string, Reducer>;
  /** Stored slices that describe this moment, which a snapshot must not bring back later. */
  unsnapshotted: readonly string[];
}

let opened: { persistor: Persistor; writer: Writer } | undefined;

/** Resolves once all state so far is on disk, and rejects if the write failed. */
export async function flushStorage(): Promise<void> {
  if (!opened) throw new Error('The store is not open');
  void opened.persistor.flush();
  await opened.writer.flush();
}

/** For work that goes on either way: the store shows a failed write, and retries it. */
export const saveIfPossible = (): Promise<boolean> =>
  flushStorage().then(() => true, logged('Saving the library', false));

/**
 * The library is read before redux-persist starts, since on a failed or slow read it would carry on with
 * an empty state and store that. It then hands each changed state to the writer, unserialised.
 */
export async function openStore({
  stored,
  passing,
  unsnapshotted,
  ...schema
}: StoreDefinition): Promise<AppStore> {
  const initial: Slices = combineReducers(stored)(undefined, { type: 'storage/opening' });
  const loaded = await loadLibrary({ initial, ...schema });
  const isLasting = (key: string) => !unsnapshotted.includes(splitKey(key).slice);
  const snapshots = createSnapshotKeeper(loaded.texts, isLasting);

  const writer = new Writer(loaded, {
    onSaved(keys) {
      snapshots.noteSaved(keys);
      if (store.getState().storageStatus.writeFailure)
        store.dispatch(storageStatusChanged({ writeFailure: null }));
    },
    onFailed(error, changedKeys) {
      const writeFailure = toFileError(error).code === 'disk-full' ? 'disk-full' : 'other';
      const unsavedChanges: number =
        store.getState().storageStatus.unsavedChanges + Number(changedKeys.some(isLasting));
      store.dispatch(storageStatusChanged({ writeFailure, unsavedChanges }));
    },
  });

  const slices = Object.entries(initial).map(([name, fields]) => [
    name,
    { ...fields, ...loaded.state[name] },
  ]);
  const config: PersistConfig<RootState> & { deserialize: false } = {
    key: 'library',
    version: FORMAT,
    whitelist: Object.keys(stored),
    timeout: 0,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => Object.fromEntries(slices),
      setItem: async (_key, { _persist, ...state }: Slices) => writer.stage(state),
      removeItem: () => Promise.reject(new Error('The library is never purged')),
    },
  };
  const reducer: Reducer = combineReducers({ ...stored, ...passing, storageStatus: storageStatusReducer });
  const store = configureStore({
    reducer: persistReducer(config, reducer),
    // These development checks walk the whole library on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  await new Promise<void>((resolve) => {
    opened = { persistor: persistStore(store, null, resolve), writer };
  });

  store.dispatch(storageStatusChanged({ repair: loaded.repair }));
  onLeaving(() => void saveIfPossible().then(snapshots.take));
  return store;
}

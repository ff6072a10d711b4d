import { useEffect, useSyncExternalStore, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { StoreProblem } from '@/src/features/storage/presentation/StoreProblem';

import { openLibrary, opening } from './store';

/** Shows its children once the stored library is in the store, and otherwise says why it is not. */
export function StoreGate({ children }: PropsWithChildren) {
  const state = useSyncExternalStore(opening.subscribe, opening.get);
  useEffect(() => void openLibrary(), []);

  if (state.step === 'open') return <Provider store={state.store}>{children}</Provider>;
  return state.step === 'reading' ? null : <StoreProblem problem={state} onRetry={openLibrary} />;
}

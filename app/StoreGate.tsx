import { configureStore } from '@reduxjs/toolkit';
import type { PropsWithChildren } from 'react';
import { Provider } from 'react-redux';

import { storedReducers } from './rootReducer';

const store = configureStore({ reducer: storedReducers });

export function StoreGate({ children }: PropsWithChildren) {
  return <Provider store={store}>{children}</Provider>;
}

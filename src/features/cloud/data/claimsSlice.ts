import { createAction, type Reducer } from '@reduxjs/toolkit';

import { removalsPlanned } from '@/src/features/books/data/removalsSlice';
import { withRows, type Table } from '@/src/infrastructure/store/table';

import type { Claim } from '../domain/reconcile';

declare module '@/src/infrastructure/store/state' {
  interface RootState {
    cloudClaims: Table<Claim>;
  }
}

export const pathsClaimed = createAction<Claim[]>('cloudClaims/added');

const withClaims = (table: Table<Claim>, claims: Claim[]) =>
  withRows(
    table,
    claims.map((claim) => [claim.path, claim]),
  );

export const cloudClaimsReducer: Reducer<Table<Claim>> = (table = {}, action) => {
  if (pathsClaimed.match(action)) return withClaims(table, action.payload);
  if (!removalsPlanned.match(action)) return table;
  return withClaims(
    table,
    action.payload.flatMap(({ bookId, cloudPath: path, outcome }) =>
      path !== null && outcome === 'deleted' ? [{ path, bookId }] : [],
    ),
  );
};

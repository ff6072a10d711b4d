import { createAction, type Reducer } from '@reduxjs/toolkit';

import { booksMerged, keptIds } from '@/src/features/books/data/booksSlice';
import { removalsPlanned } from '@/src/features/books/data/removalsSlice';
import { allRows, withoutRows, withRows, type Table } from '@/src/infrastructure/store/table';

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
    claims.map((claim) => [claim.size ? `${claim.size} ${claim.path}` : claim.path, claim]),
  );

export const cloudClaimsReducer: Reducer<Table<Claim>> = (table = {}, action) => {
  if (pathsClaimed.match(action))
    return withClaims(
      withoutRows(
        table,
        action.payload.map(({ path }) => path),
      ),
      action.payload,
    );
  if (booksMerged.match(action)) {
    const heirs = keptIds(action.payload);
    const secondCopies = action.payload.flatMap(({ kept, dropped: { cloudPath: path } }) =>
      path !== null && path !== kept.cloudPath ? { path, size: kept.fileSize, bookId: kept.id } : [],
    );
    const inherited = allRows(table).flatMap((claim) => {
      const bookId = heirs.get(claim.bookId);
      return bookId ? { ...claim, bookId } : [];
    });
    return withClaims(table, [...inherited, ...secondCopies]);
  }
  if (!removalsPlanned.match(action)) return table;
  return withClaims(
    table,
    action.payload.flatMap(({ bookId, cloudPath: path, fileSize: size, outcome }) =>
      path !== null && outcome === 'deleted' ? [{ path, size, bookId }] : [],
    ),
  );
};

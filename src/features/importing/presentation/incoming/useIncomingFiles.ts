import { useEffect } from 'react';

import { watchIncoming } from '@/src/infrastructure/incoming/watchIncoming';
import { navigationRef } from '@/src/infrastructure/navigation/routes';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { importFiles } from '../../data/importQueue';

/** Sends "Open with…", shares and desktop copies to the import queue. A single opened file goes on to the reader. */
export function useIncomingFiles(): void {
  const dispatch = useAppDispatch();
  useEffect(
    () =>
      watchIncoming(async (files, way) => {
        const outcomes = await dispatch(importFiles(files));
        const bookId = way === 'opened' && outcomes.length === 1 ? outcomes[0]?.bookId : null;
        if (bookId) navigationRef.navigate('Reader', { bookId }, { pop: true });
        return outcomes.map((outcome) => outcome?.result === 'imported' || outcome?.result === 'duplicate');
      }),
    [dispatch],
  );
}

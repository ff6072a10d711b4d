import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';

import { confirm } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import type { Destination, Link, Size } from '@/src/engine/protocol/values';
import type { Book } from '@/src/features/books/domain/book';
import type { BookFile } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { t } from '@/src/infrastructure/localization';
import { logged } from '@/src/shared/log';
import { RecentMap } from '@/src/shared/RecentMap';

import { linkAt } from '../domain/links';

/** Pages that are only flicked past are not asked about. */
const PAUSE_MS = 60;
const PAGES_KEPT = 32;

async function offerAddress(address: string) {
  const agreed = await confirm({
    title: t('annotations.link.title'),
    message: address,
    confirmLabel: t('annotations.link.open'),
  });
  if (agreed && !(await openURL(address).then(() => true, logged('Opening a link', false))))
    showToast(t('annotations.link.refused'));
}

/** Gives the function that follows the link under a tap, and tells whether there was one. */
export function useLinks(
  { format, pageCount }: Book,
  file: BookFile,
  pages: readonly number[],
  follow: (destination: Destination) => void,
) {
  const [known] = useState(() => new RecentMap<number, Link[]>());
  const [first = 1] = pages;
  const last = pages.at(-1) ?? first;

  useEffect(() => {
    if (format !== 'pdf') return;
    const job = new AbortController();
    const timer = setTimeout(() => {
      // In continuous scroll, a part of the pages before and after shows too.
      for (let page = Math.max(first - 1, 1); page <= Math.min(last + 1, pageCount); page++) {
        if (known.use(page)) continue;
        const priority = page >= first && page <= last ? 'neighbour' : 'background';
        engineClient
          .links(file, page, { priority, signal: job.signal })
          .then((links) => known.set(page, links).keepLatest(PAGES_KEPT), logged('Reading links'));
      }
    }, PAUSE_MS);
    return () => {
      clearTimeout(timer);
      job.abort();
    };
  }, [file, format, first, last, pageCount, known]);

  return (page: number, x: number, y: number, shown: Size): boolean => {
    const link = linkAt(known.get(page) ?? [], x, y, shown);
    if (link && 'address' in link) void offerAddress(link.address);
    else if (link) follow(link.destination);
    return link !== undefined;
  };
}

import { useEffect, useState } from 'react';

import type { ReaderSettings } from '@/src/features/settings/domain/readerSettings';
import type { PictureRequest } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';

import { filtersOrNone } from '../../data/pages/pictureRequests';
import { averageColor, plainBackground } from '../../domain/background';
import { BLANK_PAGE } from '../../domain/fitting';
import type { Leaf } from '../../domain/scene';
import type { PageSource } from './pageSource';

/** The colour behind a leaf. A dynamic one follows the edge of the pages as trimmed and filtered. */
export function useBackground({ file, filters }: PageSource, leaf: Leaf, settings: ReaderSettings): string {
  const [edge, setEdge] = useState<string | null>(null);
  const dynamic = settings.background === 'dynamic';
  const requests = leaf.frames
    .filter(({ page }) => page !== BLANK_PAGE)
    .map(({ page, crop }) => ({ page, region: crop, filters: filtersOrNone(filters) }));
  // As text, so that a new layout of the same pages asks for nothing.
  const wanted = dynamic && leaf.measured ? JSON.stringify(requests) : null;

  useEffect(() => {
    if (!wanted) return;
    const abort = new AbortController();
    const job = { priority: 'neighbour', signal: abort.signal } as const;
    const pages: Omit<PictureRequest, 'box'>[] = JSON.parse(wanted);
    void Promise.allSettled(pages.map((request) => engineClient.edgeColor(file, request, job))).then(
      (results) => {
        const colors = results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
        if (!abort.signal.aborted) setEdge(colors.length > 0 ? averageColor(colors) : null);
      },
    );
    return () => abort.abort();
  }, [file, wanted]);

  return (dynamic && edge) || plainBackground(settings);
}

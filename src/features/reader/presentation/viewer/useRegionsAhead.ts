import { useEffect } from 'react';

import type { PageMeasures } from '../../data/pages/PageMeasures';
import { leafAt } from '../../domain/scene';
import type { ViewState } from './viewState';

/** Someone who stays this long on a page may double-tap it. */
const LINGER_MS = 900;

/** Has a page's panels ready before they are asked for, without slowing those who only turn pages. */
export function useRegionsAhead(measures: PageMeasures, { scene, byPanel }: ViewState): void {
  const { direction } = scene.room.settings;
  const { first, last } = scene.current.spread;
  const from = byPanel ? (leafAt(scene, scene.current.turn - 1)?.spread.first ?? first) : first;
  const to = byPanel ? (leafAt(scene, scene.current.turn + 1)?.spread.last ?? last) : last;

  useEffect(() => {
    const job = new AbortController();
    function find() {
      for (let page = from; page <= to; page++) {
        const priority = !byPanel ? 'background' : page >= first && page <= last ? 'screen' : 'neighbour';
        void measures.findRegions(page, direction, { priority, signal: job.signal });
      }
    }
    const timer = setTimeout(find, byPanel ? 0 : LINGER_MS);
    return () => {
      clearTimeout(timer);
      job.abort();
    };
  }, [measures, direction, byPanel, from, first, last, to]);
}

import type { BookFile, JobOptions } from '@/src/infrastructure/engineClient/contract';
import { engineClient } from '@/src/infrastructure/engineClient/engineClient';
import { inSteps } from '@/src/shared/inSteps';
import { perObject } from '@/src/shared/memo';

import { latestBegun } from '../domain/outline';

const ENTRIES_PER_JOB = 16;
/** Up to this many entries are all looked up, so their pages need not be in order. */
const FEW_ENTRIES = 128;

/** A PDF's outline. Where an entry leads can cost a search of the whole file, so it is looked up only when needed. */
export async function openContents(file: BookFile, job: JobOptions) {
  const entries = await engineClient.outline(file, job);
  const blocks = inSteps([...entries.keys()], entries.length <= FEW_ENTRIES ? FEW_ENTRIES : ENTRIES_PER_JOB);
  const size = blocks[0]?.length ?? 1;
  const lookUp = perObject((positions: number[]) => engineClient.destinations(file, positions, job));
  const blockAt = (index: number) => lookUp(blocks[index] ?? []);

  return {
    entries,
    destinationOf: async (position: number) =>
      (await blockAt(Math.floor(position / size)))[position % size] ?? null,

    /** The position of the entry whose section holds a page; -1 if there is none. */
    async sectionAt(page: number): Promise<number> {
      let found = -1;
      for (let low = 0, high = blocks.length - 1; low <= high;) {
        const middle = (low + high) >> 1;
        const begun = latestBegun(
          (await blockAt(middle)).map((destination) => destination?.page),
          page,
        );
        if (begun < 0) high = middle - 1;
        else [found, low] = [middle * size + begun, middle + 1];
      }
      return found;
    },
  };
}

export type Contents = Awaited<ReturnType<typeof openContents>>;

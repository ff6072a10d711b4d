import guide from '@/assets/samples/a-short-guide.pdf';
import rooftopCat from '@/assets/samples/rooftop-cat.cbz';
import borrowedStar from '@/assets/samples/the-borrowed-star.cbz';
import { bundledFile } from '@/src/infrastructure/pickers/bundledFile';
import { useAppDispatch } from '@/src/infrastructure/store/state';

import { importFiles } from '../data/importQueue';

const SAMPLES = Object.entries({
  'The Borrowed Star.cbz': borrowedStar,
  'Rooftop Cat.cbz': rooftopCat,
  'A Short Guide.pdf': guide,
}).map(([name, asset]) => ({ name, fetch: () => bundledFile(asset, name) }));

/** The samples go through the queue like any other file. */
export function useSampleBooks(): () => void {
  const dispatch = useAppDispatch();
  return () => void dispatch(importFiles(SAMPLES));
}

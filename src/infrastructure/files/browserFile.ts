import type { OutsideFile } from './contract';

/** A file's size costs a browser a blocking call, so it is read only when that file's turn comes. */
export const browserFile = (file: File): OutsideFile => ({
  name: file.name,
  get size() {
    return file.size;
  },
  source: file,
  disposable: false,
});

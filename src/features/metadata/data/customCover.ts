import { Image } from 'expo-image';

import { booksChanged, selectBook } from '@/src/features/books/data/booksSlice';
import { coverFolder } from '@/src/features/books/data/coversSlice';
import type { Book } from '@/src/features/books/domain/book';
import type { OutsideFile } from '@/src/infrastructure/files/contract';
import { discardFile } from '@/src/infrastructure/files/discardFile';
import { files } from '@/src/infrastructure/files/files';
import { newId } from '@/src/infrastructure/store/id';
import { saveIfPossible } from '@/src/infrastructure/store/persistence';
import type { AppThunk } from '@/src/infrastructure/store/state';

export type CoverChoice = Partial<Pick<Book, 'coverAuto' | 'coverCrop' | 'customCover'>>;

/** A picture that is replaced goes only once no saved record points at it. */
export const chooseCover =
  (id: string, choice: CoverChoice): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const replaced = selectBook(getState(), id)?.customCover;
    dispatch(booksChanged([{ id, changes: { customCover: null, undrawnCover: null, ...choice } }]));
    if (replaced && (await saveIfPossible())) await discardFile(replaced);
  };

/** Rejects, and changes nothing, if the picture cannot be copied or shown. */
export const replaceCover =
  (id: string, picture: OutsideFile): AppThunk<Promise<void>> =>
  async (dispatch) => {
    // Decoders go by a picture's bytes, so one extension serves for all.
    const customCover = `${coverFolder(id)}/${newId()}.jpg`;
    await files.copyIn(picture, customCover);
    try {
      (await Image.loadAsync(await files.uri(customCover), { maxWidth: 64, maxHeight: 64 })).release();
    } catch (error) {
      await files.remove(customCover);
      throw error;
    }
    await dispatch(chooseCover(id, { customCover }));
  };

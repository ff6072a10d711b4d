import {
  changeSettings,
  namesIn,
  pickSettings,
  type ReaderSettings,
  type ReaderSettingsChange,
  type SettingName,
} from '@/src/features/settings/domain/readerSettings';

import type { Book } from './book';

export interface BookSettings extends ReaderSettings {
  bookId: string;
  /** What the user set. Until the book is first opened, its other fields follow their sources. */
  chosen: SettingName[];
}

export const choicesIn = (own: BookSettings | undefined): Partial<ReaderSettings> =>
  own ? pickSettings(own, own.chosen) : {};

/** Each field from the user's choices, else from what the file declares, else from the defaults. */
export function settingsFrom(
  book: Book,
  defaults: ReaderSettings,
  choices: Partial<ReaderSettings>,
): BookSettings {
  return { ...defaults, ...book.declared, ...choices, bookId: book.id, chosen: namesIn(choices) };
}

export function withChoices(own: BookSettings, change: ReaderSettingsChange): BookSettings {
  return {
    ...changeSettings(own, change),
    bookId: own.bookId,
    chosen: namesIn({ ...choicesIn(own), ...change }),
  };
}

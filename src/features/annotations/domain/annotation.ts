export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;

export interface Annotation {
  id: string;
  bookId: string;
  page: number;
  note: string;
  createdAt: string;
}

export interface Bookmark extends Annotation {
  title: string;
}

export interface Highlight extends Annotation {
  /** x, y, w, h of each line, as fractions of the displayed page. */
  rects: number[][];
  text: string;
  color: string;
}

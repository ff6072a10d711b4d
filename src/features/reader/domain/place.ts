export interface Place {
  page: number;
  /** How far into the page, from 0 to 1. It matters for strips and in continuous scroll. */
  offset: number;
}

export interface Place {
  page: number;
  /**
   * How much of the page has gone by, from 0 to 1. It matters for strips and in continuous scroll,
   * where it is negative while the end of the page before is still on screen.
   */
  offset: number;
}

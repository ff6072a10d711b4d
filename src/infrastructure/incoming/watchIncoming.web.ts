import type { WatchIncoming } from './contract';

/** A page gets files only from the picker and from drops. */
export const watchIncoming: WatchIncoming = () => () => {};

import { EventEmitter } from 'eventemitter3';

import type { ImportOutcome } from '../domain/outcome';

export interface ImportProgress {
  total: number;
  /** Files that are copied, or that ended before that. */
  copied: number;
  finished: number;
  /** From 0 to 1 over the whole run. */
  fraction: number;
  currentName: string;
}

export const importEvents = new EventEmitter<{
  progress: [progress: ImportProgress];
  /** The queue is empty again. */
  finished: [outcomes: ImportOutcome[], fromFolders: boolean];
}>();

/** One file's line to the run that it is part of. */
export interface Ticket {
  signal: AbortSignal;
  /** Resolves when the user cancels. */
  cancelled: Promise<null>;
  copying(fraction: number): void;
  /** Null for an archive whose books have joined the run in its place. */
  finish(outcome: ImportOutcome | null): void;
}

const REPORT_EVERY_MS = 100;
const COPY_SHARE = 0.7;

function newCancellation() {
  const controller = new AbortController();
  const cancelled = new Promise<null>((resolve) =>
    controller.signal.addEventListener('abort', () => resolve(null)),
  );
  return { controller, cancelled };
}

const newRun = () => ({
  total: 0,
  copied: 0,
  copyWork: 0,
  currentName: '',
  fromFolders: false,
  outcomes: [] as ImportOutcome[],
});

/** Everything queued since the queue was last empty shares one progress display and one report. */
let run = newRun();
let cancellation = newCancellation();
let reportTimer: ReturnType<typeof setTimeout> | undefined;

function reportSoon() {
  reportTimer ??= setTimeout(() => {
    reportTimer = undefined;
    const { total, copied, copyWork, currentName, outcomes } = run;
    const fraction = (COPY_SHARE * copyWork + (1 - COPY_SHARE) * outcomes.length) / total;
    importEvents.emit('progress', { total, copied, finished: outcomes.length, fraction, currentName });
  }, REPORT_EVERY_MS);
}

function endRun() {
  const { outcomes, fromFolders } = run;
  clearTimeout(reportTimer);
  reportTimer = undefined;
  run = newRun();
  cancellation = newCancellation();
  importEvents.emit('finished', outcomes, fromFolders);
}

export const isImporting = () => run.total > 0;

export const isLastOfRun = () => run.total - run.outcomes.length === 1;

export function joinRun(name: string, fromFolder: boolean): Ticket {
  const joined = run;
  joined.fromFolders ||= fromFolder;
  let copiedFraction = 0;
  joined.total++;
  reportSoon();

  function copying(fraction: number) {
    if (copiedFraction === 1) return;
    if (fraction === 1) joined.copied++;
    else joined.currentName = name;
    joined.copyWork += fraction - copiedFraction;
    copiedFraction = fraction;
    reportSoon();
  }

  return {
    signal: cancellation.controller.signal,
    cancelled: cancellation.cancelled,
    copying,
    finish(outcome) {
      copying(1);
      if (outcome) joined.outcomes.push(outcome);
      else for (const count of ['total', 'copied', 'copyWork'] as const) joined[count]--;
      if (joined.outcomes.length === joined.total) endRun();
      else reportSoon();
    },
  };
}

/** Stops what is queued now. Files that are already copied stay in the library. */
export function cancelImport() {
  cancellation.controller.abort();
  cancellation = newCancellation();
}

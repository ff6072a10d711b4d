import { createPacer } from '@/src/infrastructure/files/pacer';
import { logged } from '@/src/shared/log';
import { createLock } from '@/src/shared/slots';

import { FORMAT, INDEX_KEY, keyOf, REMOVED, type Slices } from './format';
import { keyValues } from './keyValues';
import type { LoadedLibrary } from './load';

/** After a write, further changes gather for this long, unless someone is waiting for them. */
const BATCH_MS = 250;
const RETRY_MS = 5000;
/** More than these, as after a batch edit, are turned into text in steps. */
const FEW_VALUES = 32;

interface WriterEvents {
  onSaved(keys: string[]): void;
  /** `changedKeys` leaves out those that are only being retried. */
  onFailed(error: unknown, changedKeys: string[]): void;
}

/** Stores the fields that changed, found by identity, one write at a time. */
export class Writer {
  /** What the store holds. */
  readonly texts: Map<string, string>;
  private readonly unsaved: Map<string, unknown>;
  private indexedKeys: Set<string>;
  private staged: Slices;
  private readonly inTurn = createLock();
  private writing = false;
  private failedLast = new Map<string, unknown>();
  private pause: ReturnType<typeof setTimeout> | undefined;

  constructor(
    loaded: LoadedLibrary,
    private readonly events: WriterEvents,
  ) {
    this.texts = loaded.texts;
    this.unsaved = loaded.repairs;
    this.indexedKeys = loaded.indexedKeys;
    this.staged = loaded.state;
  }

  stage(slices: Slices) {
    for (const [slice, fields] of Object.entries(slices)) {
      const before = this.staged[slice];
      if (fields === before) continue;
      for (const field in { ...before, ...fields })
        if (fields[field] !== before?.[field]) this.unsaved.set(keyOf(slice, field), fields[field]);
    }
    this.staged = slices;
    if (!this.writing && this.pause === undefined) this.writeUnattended();
  }

  /** Resolves once everything staged so far is stored. Callers that arrive during a write share the next one. */
  flush(): Promise<void> {
    return this.inTurn(() => (this.unsaved.size > 0 || this.indexIsBehind ? this.writeUnsaved() : undefined));
  }

  private get indexIsBehind(): boolean {
    return [...this.texts.keys()].some((key) => !this.indexedKeys.has(key));
  }

  private writeUnattended() {
    this.pause = undefined;
    // A failure is shown through onFailed, and retried.
    this.flush().catch(logged('Saving the library'));
  }

  private async writeUnsaved() {
    clearTimeout(this.pause);
    const batch = [...this.unsaved];
    this.unsaved.clear();
    this.writing = true;
    const keys = await this.write(batch).catch((error: unknown) => {
      for (const [key, value] of batch) if (!this.unsaved.has(key)) this.unsaved.set(key, value);
      this.rest(RETRY_MS);
      const changed = batch.filter(([key, value]) => this.failedLast.get(key) !== value);
      this.failedLast = new Map(batch);
      this.events.onFailed(
        error,
        changed.map(([key]) => key),
      );
      throw error;
    });
    this.rest(BATCH_MS);
    this.events.onSaved(keys);
  }

  private rest(milliseconds: number) {
    this.writing = false;
    this.pause = setTimeout(() => this.writeUnattended(), milliseconds);
  }

  private async write(batch: [string, unknown][]): Promise<string[]> {
    const pairs: [string, string][] = [];
    const pace = createPacer();
    for (const [key, value] of batch) {
      pairs.push([key, JSON.stringify(value) ?? REMOVED]);
      if (batch.length > FEW_VALUES) await pace();
    }
    if (pairs.length > 0) await keyValues.write(pairs);
    for (const [key, text] of pairs) this.texts.set(key, text);

    // The index comes second, as iOS does not write a batch atomically: it must never name an unwritten key,
    // or a format that a value has not reached.
    if (this.indexIsBehind) {
      const keys = [...this.texts.keys()];
      await keyValues.write([[INDEX_KEY, JSON.stringify({ format: FORMAT, keys })]]);
      this.indexedKeys = new Set(keys);
    }
    return pairs.map(([key]) => key);
  }
}

import { FORMAT, INDEX_KEY, keyOf, REMOVED, type Slices } from './format';
import { keyValues } from './keyValues';
import type { LoadedLibrary } from './load';

/** After a write, further changes gather for this long, unless someone is waiting for them. */
const BATCH_MS = 250;
const RETRY_MS = 5000;

interface WriterEvents {
  onSaved(keys: string[]): void;
  onFailed(error: unknown): void;
}

/** Stores the fields that changed, found by identity, one write at a time. */
export class Writer {
  /** What the store holds. */
  readonly texts: Map<string, string>;
  private readonly unsaved: Map<string, unknown>;
  private indexedKeys: Set<string>;
  private staged: Slices;
  private running: Promise<void> | null = null;
  private next: Promise<void> | null = null;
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
    if (!this.running && this.pause === undefined) this.writeUnattended();
  }

  /** Resolves once everything staged so far is stored. Callers that arrive during a write share the next one. */
  flush(): Promise<void> {
    if (this.unsaved.size === 0) return this.running ?? Promise.resolve();
    if (!this.running) return this.start();
    return (this.next ??= Promise.allSettled([this.running]).then(() => {
      this.next = null;
      return this.flush();
    }));
  }

  private writeUnattended() {
    this.pause = undefined;
    // A failure is reported through onFailed and retried.
    void Promise.allSettled([this.flush()]);
  }

  private async start() {
    clearTimeout(this.pause);
    const batch = [...this.unsaved];
    this.unsaved.clear();
    return (this.running = this.write(batch).then(
      (keys) => {
        this.rest(BATCH_MS);
        this.events.onSaved(keys);
      },
      (error: unknown) => {
        for (const [key, value] of batch) if (!this.unsaved.has(key)) this.unsaved.set(key, value);
        this.rest(RETRY_MS);
        this.events.onFailed(error);
        throw error;
      },
    ));
  }

  private rest(milliseconds: number) {
    this.running = null;
    this.pause = setTimeout(() => this.writeUnattended(), milliseconds);
  }

  private async write(batch: [string, unknown][]): Promise<string[]> {
    const pairs = batch.map(([key, value]): [string, string] => [key, JSON.stringify(value) ?? REMOVED]);
    await keyValues.write(pairs);
    for (const [key, text] of pairs) this.texts.set(key, text);

    // The index comes second, as iOS does not write a batch atomically: it must never name an unwritten key.
    const keys = [...this.texts.keys()];
    if (keys.some((key) => !this.indexedKeys.has(key))) {
      await keyValues.write([[INDEX_KEY, JSON.stringify({ format: FORMAT, keys })]]);
      this.indexedKeys = new Set(keys);
    }
    return pairs.map(([key]) => key);
  }
}

/** A Map in order of use, from the entry used longest ago to the latest. */
export class RecentMap<Key, Value> extends Map<Key, Value> {
  override set(key: Key, value: Value): this {
    this.delete(key);
    return super.set(key, value);
  }

  keepLatest(count: number): void {
    for (const oldest of this.keys()) {
      if (this.size <= count) return;
      this.delete(oldest);
    }
  }

  /** Like `get`, and makes the entry the latest. */
  use(key: Key): Value | undefined {
    const value = this.get(key);
    if (value !== undefined) this.set(key, value);
    return value;
  }
}

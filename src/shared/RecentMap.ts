/** A Map in order of use, from the entry used longest ago to the latest. */
export class RecentMap<Key, Value> extends Map<Key, Value> {
  override set(key: Key, value: Value): this {
    this.delete(key);
    return super.set(key, value);
  }

  /** Like `get`, and makes the entry the latest. */
  use(key: Key): Value | undefined {
    const value = this.get(key);
    if (value !== undefined) this.set(key, value);
    return value;
  }
}

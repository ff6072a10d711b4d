/** Works a value out once for each object. A changed record is a new object, so nothing goes stale. */
export function perObject<Key extends object, Value>(derive: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined && !values.has(key)) values.set(key, (value = derive(key)));
    return value as Value;
  };
}

/** The same for names, such as authors and genres, which many books share. */
export function perName(derive: (name: string) => string): (name: string) => string {
  const values = new Map<string, string>();
  return (name) => {
    let value = values.get(name);
    if (value === undefined) values.set(name, (value = derive(name)));
    return value;
  };
}

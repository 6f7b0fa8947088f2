/** Works a value out once for each object, and lets go of it with the object. */
export function perObject<Key extends object, Value extends object | string>(build: (key: Key) => Value) {
  const built = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = built.get(key);
    if (value === undefined) built.set(key, (value = build(key)));
    return value;
  };
}

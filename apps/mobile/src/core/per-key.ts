/** Makes one thing for each key, the first time that it is asked for. */
export function perKey<Thing, Key = string>(make: (key: Key) => Thing): (key: Key) => Thing {
  const things = new Map<Key, Thing>();
  return (key) => {
    const thing = things.get(key) ?? make(key);
    things.set(key, thing);
    return thing;
  };
}

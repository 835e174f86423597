/** Lets `count` more writes reach the phone's storage, and kills the app in place of the next. */
export function killAfterWrites(phone, count, onKilled = () => undefined) {
  const { storage } = phone.ports;
  const { set, remove } = storage;
  const spare = () => void Object.assign(storage, { set, remove });
  let left = count;

  const counted = (write) => (key, value) => {
    if (left-- > 0) return write(key, value);
    spare();
    phone.kill();
    onKilled();
  };
  Object.assign(storage, { set: counted(set), remove: counted(remove) });
  return spare;
}

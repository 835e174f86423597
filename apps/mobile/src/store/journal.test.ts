import { describe, expect, it } from 'vitest';
import { createMemoryStorage } from '../../dev/stand-ins/storage';
import { withJournal } from './journal';

function storageWithOld() {
  const storage = createMemoryStorage();
  storage.set('old', '1');
  return storage;
}

function replaceOldWithNew(storage) {
  storage.remove('old');
  storage.set('new', '2');
}

function keysAfterKill(writesLeft) {
  const disk = storageWithOld();
  const whileAlive = (write) => (key, value) => writesLeft-- > 0 && write(key, value);
  const dying = withJournal({
    ...disk,
    set: whileAlive(disk.set),
    remove: whileAlive(disk.remove),
  });
  dying.atomically(() => replaceOldWithNew(dying));
  return withJournal(disk).keys();
}

describe('writes that belong together', () => {
  it('leave nothing after a kill before the first', () => {
    expect(keysAfterKill(0)).toEqual(['old']);
  });

  it.each([1, 2, 3, 4])('are all there after a kill that follows write %i', (writes) => {
    expect(keysAfterKill(writes)).toEqual(['new']);
  });

  it('can be read back before they are saved', () => {
    const storage = withJournal(storageWithOld());

    const seen = storage.atomically(() => {
      replaceOldWithNew(storage);
      return [storage.get('old'), storage.get('new'), storage.keys()];
    });

    expect(seen).toEqual([undefined, '2', ['new']]);
  });
});

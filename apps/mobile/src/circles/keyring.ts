import { deviceKeysFrom, KEY_BYTES, type DeviceKeys } from '@homeport/crypto';
import { base64 } from '@scure/base';
import { perKey } from '../core/per-key';
import type { Ports } from '../ports';
import type { Circle } from './circle';

const DEVICE_SEED = 'device-seed';

/** Every secret key of this phone. They rest in the keychain, and are in memory while it runs. */
export interface Keyring {
  device(): DeviceKeys;
  keysOf(circleId: string): ReadonlyMap<number, Uint8Array>;
  add(circleId: string, version: number, key: Uint8Array): Promise<void>;
  forget(circleId: string): Promise<void>;
  /** Reads the keychain again, after it has been erased or restored. */
  reload(circles: Circle[]): Promise<void>;
}

// One item for each version: iOS replaces an item by deleting it first, so none is ever rewritten.
function secretName(circleId: string, version: number): string {
  return `circle-key/${circleId}/${version}`;
}

export async function openKeyring(ports: Ports, circles: Circle[]): Promise<Keyring> {
  const { secrets } = ports;
  let device = await loadDevice(ports);
  let keysOf = await loadCircleKeys(ports, circles);

  return {
    device: () => device,
    keysOf: (circleId) => keysOf(circleId),

    async add(circleId, version, key) {
      await secrets.set(secretName(circleId, version), base64.encode(key));
      keysOf(circleId).set(version, key);
    },

    async forget(circleId) {
      const versions = [...keysOf(circleId).keys()];
      keysOf(circleId).clear();
      await Promise.all(versions.map((version) => secrets.remove(secretName(circleId, version))));
    },

    async reload(current) {
      device = await loadDevice(ports);
      keysOf = await loadCircleKeys(ports, current);
    },
  };
}

async function loadDevice({ secrets, primitives }: Ports): Promise<DeviceKeys> {
  const stored = await secrets.get(DEVICE_SEED);
  if (stored) return deviceKeysFrom(primitives, base64.decode(stored));

  const seed = primitives.randomBytes(KEY_BYTES);
  await secrets.set(DEVICE_SEED, base64.encode(seed));
  return deviceKeysFrom(primitives, seed);
}

async function loadCircleKeys(
  { secrets }: Ports,
  circles: Circle[],
): Promise<(circleId: string) => Map<number, Uint8Array>> {
  const keysOf = perKey(() => new Map<number, Uint8Array>());

  async function load(circleId: string, version: number): Promise<void> {
    const key = await secrets.get(secretName(circleId, version));
    if (key) keysOf(circleId).set(version, base64.decode(key));
  }

  const loads = circles.flatMap(({ id, keyVersion }) =>
    Array.from({ length: keyVersion }, (_, index) => load(id, index + 1)),
  );
  await Promise.all(loads);
  return keysOf;
}

import type { KeyValueStorage, SecretStorage } from '../src';

/** Some Android phones write a larger value and then cannot read it. */
const READABLE_BYTES = 1_000_000;
const IOS_MANIFEST_LENGTH = 1_024;
const SECRET_BYTES = 2_048;

export type DeviceStorage = ReturnType<typeof createDeviceStorage>;

/**
 * A phone's async-storage and keychain with the faults of both systems. It outlives the app: each run of the app
 * takes its own `launch()`, which stops answering once the app is killed.
 */
export const createDeviceStorage = (stored: Iterable<[string, string]> = []) => {
  const values = new Map(stored);
  const secrets = new Map<string, string>();
  const device = {
    values,
    secrets,
    /** Writes that would take the store past this many characters fail. */
    capacity: Infinity,
    /** Reads of these keys fail. */
    unreadable: null as RegExp | null,
    /** The app is killed during the write with this number, counted from 1. */
    killAt: null as { write: number; lands: boolean } | null,
    writes: 0,
    lengthWritten: 0,
    usedLength: () => [...values.values()].reduce((sum, value) => sum + value.length, 0),
  };

  const read = (key: string) => {
    const value = values.get(key) ?? null;
    if (device.unreadable?.test(key)) throw new Error('Read failed');
    if (value && Buffer.byteLength(value) > READABLE_BYTES) throw new Error('Row too big to fit into CursorWindow');
    return value;
  };

  const launch = () => {
    let isAlive = true;
    let kill = () => {};
    const killed = new Promise<void>((resolve) => {
      kill = () => {
        isAlive = false;
        resolve();
      };
    });
    const whileAlive = async <Value>(work: () => Value): Promise<Value> => {
      await Promise.resolve();
      const value = isAlive ? work() : undefined;
      return isAlive ? (value as Value) : new Promise(() => {});
    };
    const write = (apply: () => void, breakOff = () => {}) =>
      whileAlive(() => {
        device.writes += 1;
        if (device.killAt?.write !== device.writes) return apply();
        const { lands } = device.killAt;
        device.killAt = null;
        kill();
        return lands ? apply() : breakOff();
      });

    // On Android the reads of one tick are made together, and one bad value fails them all.
    let tick: { keys: string[]; done: Promise<unknown> } | null = null;
    const multiGet: KeyValueStorage['multiGet'] = async (keys) => {
      tick ??= {
        keys: [],
        done: whileAlive(() => {
          const together = tick!.keys;
          tick = null;
          together.forEach(read);
        }),
      };
      tick.keys.push(...keys);
      await tick.done;
      return keys.map((key) => [key, values.get(key) ?? null]);
    };

    const storage: KeyValueStorage = {
      getItem: (key) => whileAlive(() => read(key)),
      getAllKeys: () => whileAlive(() => [...values.keys()]),
      multiGet,
      setItem: (key, value) =>
        write(
          () => {
            const growth = value.length - (values.get(key)?.length ?? 0);
            const isFull = device.capacity < Infinity && device.usedLength() + growth > device.capacity;
            if (isFull) throw new Error('database or disk is full');
            device.lengthWritten += value.length;
            values.set(key, value);
          },
          () => {
            const wasInOwnFile = (values.get(key)?.length ?? 0) > IOS_MANIFEST_LENGTH;
            if (wasInOwnFile && value.length <= IOS_MANIFEST_LENGTH) values.delete(key);
          },
        ),
      removeItem: (key) => write(() => values.delete(key)),
      multiRemove: (keys) =>
        write(
          () => keys.forEach((key) => values.delete(key)),
          () => keys.slice(0, keys.length / 2).forEach((key) => values.delete(key)),
        ),
    };

    const keychain: SecretStorage = {
      get: (key) => whileAlive(() => secrets.get(key) ?? null),
      set: (key, value) =>
        write(() => {
          if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > SECRET_BYTES) throw new Error('Keychain refused');
          secrets.set(key, value);
        }),
      remove: (key) => write(() => secrets.delete(key)),
    };

    return { storage, secrets: keychain, kill, killed, isAlive: () => isAlive };
  };

  return Object.assign(device, { launch });
};

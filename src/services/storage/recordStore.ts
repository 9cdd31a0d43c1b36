import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { Failure, inStorage } from '../failure';

/** Raise it with a migration in `openRecordStore` whenever a stored shape changes. */
const DEVICE_FORMAT = 1;
const FORMAT_KEY = 'format';

export type KeyValueStorage = Pick<
  AsyncStorage,
  'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** One user's JSON records on this device. Every fault is a `Failure` with the code `storage`. */
export interface RecordStore {
  read<T>(key: string): Promise<T | null>;
  /** The records whose keys start with `prefix`, in the order of their keys. */
  readAll<T>(prefix: string): Promise<[key: string, record: T][]>;
  keys(prefix: string): Promise<string[]>;
  /** Writes all of the records or none. */
  write(records: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Closes the store, so that late writes cannot bring anything back, and removes all but the kept prefixes. */
  closeAndClear(keptPrefixes: readonly string[]): Promise<void>;
}

export async function openRecordStore(storage: KeyValueStorage): Promise<RecordStore> {
  let closed = false;

  const keys: RecordStore['keys'] = prefix =>
    inStorage(async () =>
      (await storage.getAllKeys()).filter(key => key.startsWith(prefix)).sort(),
    );

  const readMany = <T>(wanted: string[]): Promise<[string, T][]> =>
    inStorage(async () => {
      const values = wanted.length === 0 ? {} : await storage.getMany(wanted);
      return wanted.flatMap((key): [string, T][] => {
        const value = values[key];
        return value ? [[key, JSON.parse(value) as T]] : [];
      });
    });

  const store: RecordStore = {
    keys,
    read: async <T>(key: string) => (await readMany<T>([key]))[0]?.[1] ?? null,
    readAll: async <T>(prefix: string) => readMany<T>(await keys(prefix)),
    write: async records => {
      if (closed) {
        throw new Failure('signed_out');
      }
      const entries = Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]);
      await inStorage(() => storage.setMany(Object.fromEntries(entries)));
    },
    remove: async doomed => {
      if (doomed.length > 0) {
        await inStorage(() => storage.removeMany(doomed));
      }
    },
    closeAndClear: async keptPrefixes => {
      closed = true;
      const stored = await keys('');
      const isKept = (key: string): boolean => keptPrefixes.some(prefix => key.startsWith(prefix));
      const keepsAny = stored.some(isKept);
      await store.remove(stored.filter(key => !isKept(key) && !(keepsAny && key === FORMAT_KEY)));
    },
  };

  const format = await store.read<number>(FORMAT_KEY);
  if (format === null) {
    await store.write({ [FORMAT_KEY]: DEVICE_FORMAT });
  } else if (format > DEVICE_FORMAT) {
    throw new Failure('newer_format');
  }
  return store;
}

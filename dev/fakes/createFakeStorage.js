import { waitForDelay } from './waitForDelay';

const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;
const SQLITE_VARIABLE_LIMIT = 32766;

/** Returns the UTF-8 size of `text`. */
export function countBytes(text) {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

function checkKeyCount(keys) {
  if (keys.length > SQLITE_VARIABLE_LIMIT) {
    throw new Error(
      `keys.length=${keys.length} exceeds the SQL variable limit`,
    );
  }
}

/** Returns the calls of the async-storage database `name`. */
function createFakeDatabase(name, controls) {
  const { behavior } = controls;
  const entries = controls.entries[name];

  async function startRead() {
    await waitForDelay(controls.isKilled ? Infinity : behavior.readDelayMs);
    if (behavior.failingReads.includes(name)) {
      throw new Error('Simulated read failure');
    }
  }

  function readEntry(key) {
    const value = entries.get(key) ?? null;
    const byteCount = countBytes(value ?? '');
    if (byteCount > ANDROID_READ_LIMIT_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    controls.readByteCount += byteCount;
    return [key, value];
  }

  async function runWrite(keys, applyChange) {
    checkKeyCount(keys);
    await waitForDelay(behavior.writeDelayMs);
    if (behavior.failingWrites.includes(name)) {
      throw new Error('Simulated write failure');
    }
    if (!controls.isKilled) {
      controls.writeCount += 1;
      controls.isKilled = controls.writeCount === behavior.killAtWriteCount;
      if (!controls.isKilled || behavior.commitsBeforeKill) {
        applyChange();
        behavior.onWrite?.();
      }
    }
    await waitForDelay(controls.isKilled ? Infinity : 0);
  }

  return {
    async getMany(keys) {
      checkKeyCount(keys);
      await startRead();
      return Object.fromEntries(keys.map(readEntry));
    },
    async getAllKeys() {
      await startRead();
      return [...entries.keys()];
    },
    setMany: values =>
      runWrite(Object.keys(values), () => {
        for (const [key, value] of Object.entries(values)) {
          entries.set(key, value);
          controls.writtenByteCount += countBytes(key + value);
        }
      }),
    removeMany: keys =>
      runWrite(keys, () => {
        for (const key of keys) {
          entries.delete(key);
          controls.writtenByteCount += countBytes(key);
        }
      }),
  };
}

export function createFakeStorage() {
  const controls = {
    behavior: {
      /** The names of the databases whose reads reject, such as `['ledger']`. */
      failingReads: [],
      /** The names of the databases whose writes reject. */
      failingWrites: [],
      /** Infinity simulates a call that never settles. */
      readDelayMs: 0,
      writeDelayMs: 0,
      /** The app is killed during the write that brings `writeCount` to this value. */
      killAtWriteCount: null,
      /** Whether that write reaches the disk. */
      commitsBeforeKill: false,
      /** Called after each change of `entries`. */
      onWrite: null,
    },
    entries: { ledger: new Map(), userData: new Map() },
    /** While true, no call settles. Set it to false before a relaunch. */
    isKilled: false,
    writeCount: 0,
    writtenByteCount: 0,
    readByteCount: 0,
  };
  const storage = {
    ledger: createFakeDatabase('ledger', controls),
    userData: createFakeDatabase('userData', controls),
  };
  return { storage, controls };
}

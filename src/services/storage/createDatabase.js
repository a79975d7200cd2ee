import { createCodedError } from '../../utils/createCodedError';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { createTaskQueue } from './createTaskQueue';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const READ_TIMEOUT_MS = 5000;
const TASK_TIMEOUT_MS = 15000;
// async-storage binds one SQL variable per key and converts a result in one step.
const READ_BATCH_SIZE = 500;

/** Returns the value that `json` encodes, or undefined when it is malformed or invalid. */
function parseValue(json, isValid) {
  try {
    const value = JSON.parse(json);
    return value !== null && isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Adds JSON values, a format version, timeouts and the error codes `unreadable`,
 * `newerFormat` and `writeFailed` to the async-storage database `storage`.
 * Library errors are replaced, because their messages may quote stored text.
 */
export function createDatabase(storage) {
  const runQueuedTask = createTaskQueue(TASK_TIMEOUT_MS);

  async function runRead(operation) {
    try {
      return await runWithTimeout(operation, READ_TIMEOUT_MS);
    } catch (error) {
      const readError = createCodedError('unreadable', 'Storage read failed');
      throw Object.assign(readError, { isTimeout: error.code === 'timeout' });
    }
  }

  async function runWrite(operation) {
    try {
      await operation();
    } catch {
      throw createCodedError('writeFailed', 'Storage write failed');
    }
  }

  /** Resolves with the value of `key`, or null when there is none. */
  async function readValue(key, isValid) {
    const { [key]: json } = await runRead(() => storage.getMany([key]));
    const value = json === null ? null : parseValue(json, isValid);
    if (value === undefined) {
      throw createCodedError('unreadable', `Invalid value for key "${key}"`);
    }
    return value;
  }

  /** Resolves with the JSON of each key that can be read. One bad row fails a whole `getMany`. */
  async function readBatch(keys) {
    try {
      return await runRead(() => storage.getMany(keys));
    } catch (error) {
      if (error.isTimeout) {
        throw error;
      }
      const jsonByKey = {};
      for (const key of keys.length > 1 ? keys : []) {
        Object.assign(jsonByKey, await readBatch([key]));
      }
      return jsonByKey;
    }
  }

  return {
    readValue,

    /** Runs `task` with exclusive access. Every write belongs inside a task. */
    async runTask(task) {
      try {
        return await runQueuedTask(task);
      } catch (error) {
        throw error.code === 'timeout'
          ? createCodedError('writeFailed', error.message)
          : error;
      }
    },

    /** Rejects unless this release can read and write the database. */
    async checkFormat() {
      const version = await readValue(FORMAT_VERSION_KEY, Number.isInteger);
      if (version > FORMAT_VERSION) {
        const message = `formatVersion=${version} exceeds ${FORMAT_VERSION}`;
        throw createCodedError('newerFormat', message);
      }
    },

    /**
     * Reads the records stored under `prefix` plus their id, and resolves with
     * `{records, unreadableCount}`. `onRecord` runs between batches, so its work
     * does not block the thread for long.
     */
    async readRecords({ prefix, isValid, onRecord }) {
      const allKeys = await runRead(() => storage.getAllKeys());
      const keys = allKeys.filter(key => key.startsWith(prefix));
      const records = [];
      for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
        const batchKeys = keys.slice(start, start + READ_BATCH_SIZE);
        const jsonByKey = await readBatch(batchKeys);
        for (const key of batchKeys) {
          const record = parseValue(jsonByKey[key], isValid);
          if (record && prefix + record.id === key) {
            records.push(record);
            onRecord?.(record);
          }
        }
      }
      return { records, unreadableCount: keys.length - records.length };
    },

    /** Stores all of `valuesByKey` or none of it. */
    writeValues(valuesByKey) {
      const entries = { [FORMAT_VERSION_KEY]: String(FORMAT_VERSION) };
      for (const [key, value] of Object.entries(valuesByKey)) {
        entries[key] = JSON.stringify(value);
      }
      return runWrite(() => storage.setMany(entries));
    },

    removeValue(key) {
      return runWrite(() => storage.removeMany([key]));
    },

    async removeAllValues() {
      const keys = await runRead(() => storage.getAllKeys());
      await runWrite(() => storage.removeMany(keys));
    },
  };
}

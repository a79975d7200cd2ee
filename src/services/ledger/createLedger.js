import { STARTER_SECONDS } from '../../constants/minutes';
import { createCodedError } from '../../utils/createCodedError';
import { createRecord } from '../storage/createRecord';
import {
  appendEntries,
  EMPTY_SEGMENT,
  getSegmentKey,
  getTotalSeconds,
  readSegment,
  sumSeconds,
} from './segments';

export const LIST_NAMES = ['credits', 'usage'];

function getHeadKey(listName) {
  return `${listName}.head`;
}

function getTransactionKey(transactionId) {
  return `transaction.${transactionId}`;
}

function getListName(entry) {
  return entry.kind === 'usage' ? 'usage' : 'credits';
}

/**
 * Returns the minute ledger in `database`. Only the last segment of each list is
 * in memory. The async methods must run inside a database task.
 */
export function createLedger(database) {
  let lastSegments = { credits: EMPTY_SEGMENT, usage: EMPTY_SEGMENT };
  // An entry stays here until a write succeeds, so a retry stores the same entry.
  let unsavedEntries = [];

  function addEntry(fields) {
    const defaults = { mode: null, sessionId: null, transactionId: null };
    unsavedEntries.push(createRecord({ ...defaults, ...fields }));
  }

  /** A purchase counts only once it is stored; other entries count at once. */
  function getCountedUnsavedEntries() {
    return unsavedEntries.filter(entry => entry.kind !== 'purchase');
  }

  function getBalanceSeconds() {
    return Math.max(
      0,
      getTotalSeconds(lastSegments.credits) +
        getTotalSeconds(lastSegments.usage) +
        sumSeconds(getCountedUnsavedEntries()),
    );
  }

  async function readLastSegment(listName) {
    const headKey = getHeadKey(listName);
    const index = await database.readValue(headKey, Number.isInteger);
    if (index !== null) {
      return readSegment(database, listName, index);
    }
    if (await database.readValue(getSegmentKey(listName, 0), Boolean)) {
      throw createCodedError('unreadable', `No value for key "${headKey}"`);
    }
    return EMPTY_SEGMENT;
  }

  async function writeUnsavedEntries() {
    const entries = [...unsavedEntries];
    if (entries.length === 0) {
      return;
    }
    const valuesByKey = {};
    const nextSegments = { ...lastSegments };
    for (const listName of new Set(entries.map(getListName))) {
      const listEntries = entries.filter(
        entry => getListName(entry) === listName,
      );
      for (const segment of appendEntries(
        lastSegments[listName],
        listEntries,
      )) {
        valuesByKey[getSegmentKey(listName, segment.index)] = segment;
        valuesByKey[getHeadKey(listName)] = segment.index;
        nextSegments[listName] = segment;
      }
    }
    for (const { id, transactionId } of entries) {
      if (transactionId !== null) {
        valuesByKey[getTransactionKey(transactionId)] = id;
      }
    }
    await database.writeValues(valuesByKey);
    lastSegments = nextSegments;
    unsavedEntries = unsavedEntries.slice(entries.length);
  }

  return {
    getBalanceSeconds,
    writeUnsavedEntries,

    async loadSegments() {
      const [credits, usage] = await Promise.all(
        LIST_NAMES.map(readLastSegment),
      );
      lastSegments = { credits, usage };
    },

    hasStoredCredits: () => lastSegments.credits.entries.length > 0,

    /** Returns the last segment of `listName`, followed by its unsaved entries. */
    getLastSegment(listName) {
      const { index, entries } = lastSegments[listName];
      const newEntries = getCountedUnsavedEntries().filter(
        entry => getListName(entry) === listName,
      );
      return { index, entries: [...entries, ...newEntries] };
    },

    addStarterEntry() {
      addEntry({ kind: 'starter', seconds: STARTER_SECONDS });
    },

    /** Returns the seconds billed: `seconds`, rounded and clamped to the balance. */
    addUsageEntry({ seconds, mode, sessionId }) {
      const roundedSeconds = Number.isFinite(seconds) ? Math.round(seconds) : 0;
      const billedSeconds = Math.min(roundedSeconds, getBalanceSeconds());
      if (billedSeconds <= 0) {
        return 0;
      }
      addEntry({ kind: 'usage', seconds: -billedSeconds, mode, sessionId });
      return billedSeconds;
    },

    /** Resolves once the credit is stored: with false when it was stored before. */
    async storePurchase({ transactionId, seconds }) {
      if (
        !unsavedEntries.some(entry => entry.transactionId === transactionId)
      ) {
        const key = getTransactionKey(transactionId);
        if (await database.readValue(key, Boolean)) {
          return false;
        }
        addEntry({ kind: 'purchase', seconds, transactionId });
      }
      await writeUnsavedEntries();
      return true;
    },
  };
}

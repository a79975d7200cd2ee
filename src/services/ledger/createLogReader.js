import { compareNewestFirst } from '../storage/createRecord';
import { LIST_NAMES } from './createLedger';
import { getSegmentKey, readSegment } from './segments';

/** Adds `entries`, which are older than every row, to the row of their session or credit. */
function addOlderEntries(rowsByKey, entries) {
  for (const entry of entries.toReversed()) {
    const key = entry.sessionId ?? entry.id;
    const seconds = entry.seconds + (rowsByKey.get(key)?.seconds ?? 0);
    rowsByKey.set(key, { ...entry, seconds });
  }
  return rowsByKey;
}

/**
 * Returns `readLogRows(rowCount)`, which resolves with `{rows, hasMoreRows}`. A row
 * is a credit, or a session's first entry with the `seconds` of the whole session.
 */
export function createLogReader(database, ledger) {
  // Full segments never change, so each is read and summarized once.
  const summariesByKey = new Map();

  async function getSummary(listName, index) {
    const key = getSegmentKey(listName, index);
    if (!summariesByKey.has(key)) {
      const { entries } = await readSegment(database, listName, index);
      const rows = [...addOlderEntries(new Map(), entries).values()];
      summariesByKey.set(key, rows.reverse());
    }
    return summariesByKey.get(key);
  }

  /** Reads one row past `rowCount`, which proves that the rows before it are complete. */
  async function readListRows(listName, rowCount) {
    const lastSegment = ledger.getLastSegment(listName);
    const rowsByKey = addOlderEntries(new Map(), lastSegment.entries);
    let index = lastSegment.index - 1;
    for (; index >= 0 && rowsByKey.size <= rowCount; index -= 1) {
      addOlderEntries(rowsByKey, await getSummary(listName, index));
    }
    return [...rowsByKey.values()];
  }

  return async function readLogRows(rowCount) {
    const lists = await Promise.all(
      LIST_NAMES.map(listName => readListRows(listName, rowCount)),
    );
    const completeRows = lists.flatMap(rows => rows.slice(0, rowCount));
    return {
      rows: completeRows.sort(compareNewestFirst).slice(0, rowCount),
      hasMoreRows: lists.flat().length > rowCount,
    };
  };
}

import { createCodedError } from '../../utils/createCodedError';
import { isRecord } from '../storage/createRecord';

export const SEGMENT_ENTRY_COUNT = 100;
export const EMPTY_SEGMENT = { index: 0, secondsBefore: 0, entries: [] };

export function getSegmentKey(listName, index) {
  return `${listName}.${index}`;
}

export function sumSeconds(entries) {
  return entries.reduce((sum, entry) => sum + entry.seconds, 0);
}

/** Returns the sum of `segment` and all earlier segments of its list. */
export function getTotalSeconds(segment) {
  return segment.secondsBefore + sumSeconds(segment.entries);
}

/** Returns the segments to store when `newEntries` follow `lastSegment`, oldest first. */
export function appendEntries(lastSegment, newEntries) {
  let segment = { ...lastSegment, entries: [...lastSegment.entries] };
  const segments = [segment];
  for (const entry of newEntries) {
    if (segment.entries.length >= SEGMENT_ENTRY_COUNT) {
      const secondsBefore = getTotalSeconds(segment);
      segment = { index: segment.index + 1, secondsBefore, entries: [] };
      segments.push(segment);
    }
    segment.entries.push(entry);
  }
  return segments;
}

/** Resolves with the stored segment. A missing one is `unreadable`, not empty. */
export async function readSegment(database, listName, index) {
  const key = getSegmentKey(listName, index);
  const segment = await database.readValue(
    key,
    value =>
      value.index === index &&
      Number.isInteger(value.secondsBefore) &&
      value.entries.every(
        entry => isRecord(entry) && Number.isInteger(entry.seconds),
      ),
  );
  if (!segment) {
    throw createCodedError('unreadable', `No value for key "${key}"`);
  }
  return segment;
}

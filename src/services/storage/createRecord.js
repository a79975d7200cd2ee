import { v7 as createTimeOrderedId } from 'uuid';

/** Returns `fields` with a new `id` and `createdAt`. */
export function createRecord(fields) {
  const createdAt = new Date().toISOString();
  return { id: createTimeOrderedId(), ...fields, createdAt };
}

export function isRecord({ id, createdAt }) {
  return typeof id === 'string' && !Number.isNaN(Date.parse(createdAt));
}

/** Orders records by descending `createdAt`, and by `id` within one millisecond. */
export function compareNewestFirst(first, second) {
  const field = first.createdAt === second.createdAt ? 'id' : 'createdAt';
  return first[field] < second[field] ? 1 : -1;
}

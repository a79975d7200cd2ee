import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { normalizeErrors } from './normalizeErrors';

/**
 * Each call is one SQLite transaction that binds its keys as variables, so it takes
 * at most 32,766 keys. The library does not order concurrent calls.
 */
function openDatabase(databaseName) {
  const database = createAsyncStorage(databaseName);
  return normalizeErrors({
    getMany: keys => database.getMany(keys),
    setMany: entries => database.setMany(entries),
    removeMany: keys => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  });
}

/** The backup rules in ios/ and android/ refer to these database names. */
export function createStorage() {
  return { ledger: openDatabase('ledger'), userData: openDatabase('userData') };
}

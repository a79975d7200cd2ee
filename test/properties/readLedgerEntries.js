/** Returns the stored entries of `listName` (`credits` or `usage`), without the app's reader. */
export function readLedgerEntries(controls, listName) {
  const { ledger } = controls.storage.entries;
  const entries = [];
  for (let index = 0; ledger.has(`${listName}.${index}`); index += 1) {
    entries.push(...JSON.parse(ledger.get(`${listName}.${index}`)).entries);
  }
  return entries;
}

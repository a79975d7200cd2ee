const DAY_MS = 24 * 60 * 60 * 1000;

function getPastTime(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString();
}

/** Returns storage values by key for `records`, the first from today and each next a day older. */
function createRecordValues(prefix, records) {
  return Object.fromEntries(
    records.map((record, index) => [
      `${prefix}.${index}`,
      { id: String(index), createdAt: getPastTime(index), ...record },
    ]),
  );
}

/** Each row is `[sourceLang, targetLang, sourceText, translatedText]`. */
function createFavoriteValues(rows) {
  return createRecordValues(
    'favorite',
    rows.map(([sourceLang, targetLang, sourceText, translatedText]) => ({
      sourceLang,
      targetLang,
      sourceText,
      translatedText,
    })),
  );
}

function createSetupValues(setups) {
  return createRecordValues(
    'setup',
    setups.map(setup => ({
      mode: 'interpreter',
      sourceLang: 'es',
      targetLang: 'en',
      inputMic: 'phone',
      outputRoute: 'automatic',
      voiceId: null,
      speed: null,
      catchUp: false,
      autoTurn: true,
      ...setup,
    })),
  );
}

/** Returns a ledger of `entries` (`{kind, seconds, mode?}`), oldest first and a day apart. */
function createLedgerValues(entries) {
  const records = entries.map((entry, index) => ({
    id: String(index),
    createdAt: getPastTime(entries.length - 1 - index),
    ...entry,
  }));
  const createSegment = isUsage => ({
    index: 0,
    secondsBefore: 0,
    entries: records.filter(({ kind }) => (kind === 'usage') === isUsage),
  });
  return {
    'credits.head': 0,
    'credits.0': createSegment(false),
    'usage.head': 0,
    'usage.0': createSegment(true),
  };
}

/** Writes `{userData?, ledger?}`, each values by key, to the fake storage and relaunches the app. */
async function relaunchWithData(page, valuesByDatabase) {
  await page.getByRole('tablist').waitFor();
  await page.evaluate(databases => {
    const { entries, behavior } = window.controls.storage;
    for (const [name, values] of Object.entries(databases)) {
      for (const [key, value] of Object.entries(values)) {
        entries[name].set(key, JSON.stringify(value));
      }
    }
    return behavior.onWrite();
  }, valuesByDatabase);
  await page.reload();
}

module.exports = {
  createFavoriteValues,
  createLedgerValues,
  createSetupValues,
  relaunchWithData,
};

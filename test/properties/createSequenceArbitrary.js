import fc from 'fast-check';
import { OUTPUTS } from '../../dev/fakes/createFakeRouteMonitor';

// Longer than every timeout of the app, so the call also answers after its timeout.
const HANG_MS = 20000;

/** The name of a fake, and the change to its `behavior`. */
const FAULTS = [
  ['recognizer', { startDelayMs: 700 }],
  ['recognizer', { startDelayMs: HANG_MS }],
  ['recognizer', { startErrorCode: 'failed' }],
  ['recognizer', { stopDelayMs: 1200 }],
  ['recognizer', { stopDelayMs: HANG_MS }],
  ['recognizer', { emitsAudioLevels: false }],
  ['recognizer', { statusByLanguage: { es: 'onlineOnly', pl: 'onlineOnly' } }],
  ['translationEngine', { errorCode: 'failed' }],
  ['translationEngine', { delayMs: 3000 }],
  ['voiceEngine', { shouldFail: true }],
  ['voiceEngine', { droppedEvents: ['started'] }],
  ['voiceEngine', { droppedEvents: ['finished'] }],
  ['voiceEngine', { startDelayMs: HANG_MS }],
  ['voiceEngine', { charactersPerSecond: 4 }],
  ['voiceEngine', { voicesDelayMs: 1500 }],
  ['voiceEngine', { voicesDelayMs: HANG_MS }],
  ['voiceEngine', { languagesWithoutVoice: ['en'] }],
  ['routeMonitor', { selectDelayMs: 700 }],
  ['routeMonitor', { selectDelayMs: HANG_MS }],
  ['routeMonitor', { selectErrorCode: 'interruption' }],
  ['permissions', { statusDelayMs: 700 }],
  ['billing', { shouldFailFinish: true }],
  ['billing', { purchaseDelayMs: 3000 }],
  ['storage', { failingWrites: ['ledger'] }],
  ['storage', { failingWrites: ['ledger', 'userData'] }],
  ['storage', { writeDelayMs: 700 }],
  ['storage', { writeDelayMs: HANG_MS }],
];

const SETTING_CHANGES = [
  ['interpreter', { catchUp: true }],
  ['interpreter', { speed: 0.5 }],
  ['interpreter', { inputMic: 'headset' }],
  ['conversation', { autoTurn: false }],
  ['conversation', { outputRoute: 'automatic' }],
  ['conversation', { outputRoute: 'speaker' }],
];

// The time until the next step. With null, not even a promise resolves.
const DELAYS_MS = [0, null, 100, 400, 1000, 2000, 3500, 6000];

function defineStep(type, fields) {
  return fc.record(
    {
      type: fc.constant(type),
      delayMs: fc.constantFrom(...DELAYS_MS),
      ...fields,
    },
    { noNullPrototype: true },
  );
}

function createStepsArbitrary(mode) {
  const value = fc.boolean();
  const phraseIndex = fc.nat(3);
  const speakWords = defineStep('speakWords', {
    wordCount: fc.integer({ min: 1, max: 6 }),
    translationDelayMs: fc.constantFrom(100, 0, 100, 900, 4000, HANG_MS),
  });
  const speakWholePhrase = defineStep('speakWords', {
    wordCount: fc.integer({ min: 2, max: 3 }),
    translationDelayMs: fc.constantFrom(100, 4000),
    delayMs: fc.constantFrom(1600, 3000),
  });
  const startSession = defineStep('startSession', {
    mode,
    keepsPhrases: value,
  });
  const stopSession = defineStep('stopSession');
  const clearFaults = defineStep('clearFaults');
  const injectFault = defineStep('injectFault', {
    fault: fc.constantFrom(...FAULTS),
  });
  const setOutput = defineStep('setOutput', {
    outputName: fc.constantFrom(...Object.keys(OUTPUTS)),
  });
  const requestPlayback = fc.oneof(
    defineStep('replayPhrase', { phraseIndex }),
    defineStep('speakTypedText'),
  );
  const side = fc.constantFrom('sourceLang', 'targetLang');
  const change = fc.constantFrom(...SETTING_CHANGES);
  const sourceLang = fc.constantFrom('es', 'pl');
  const outcome = fc.constantFrom(
    'purchased',
    'pending',
    'cancelled',
    'failed',
  );
  const eventName = fc.constantFrom('started', 'finished', 'failed');

  // Each row is a weight and consecutive steps.
  const rows = [
    [30, speakWords],
    [22, startSession],
    [3, stopSession],
    [1, defineStep('discardSession')],
    [2, defineStep('setPaused', { value })],
    [2, defineStep('setMuted', { value })],
    [4, defineStep('selectTurn', { side })],
    [2, defineStep('finishTurn')],
    [1, defineStep('skipToLive')],
    [7, requestPlayback],
    [2, defineStep('setConsent', { value })],
    [3, defineStep('updateSettings', { change })],
    [1, defineStep('applySetup', { mode, sourceLang })],
    [2, defineStep('savePhrase', { phraseIndex })],
    [1, defineStep('exportData')],
    [1, defineStep('deleteAllData')],
    [4, defineStep('buyPack', { outcome })],
    [1, defineStep('approvePurchases')],
    [1, defineStep('replayTransaction')],
    [5, setOutput],
    [1, defineStep('emitInterruption')],
    [1, defineStep('leaveApp')],
    [1, defineStep('setNetwork', { value })],
    [1, defineStep('emitRecognizerError')],
    [2, defineStep('emitLateVoiceEvent', { eventName })],
    [10, injectFault],
    [4, clearFaults],
    [1, defineStep('relaunchApp')],
    [1, defineStep('killAtNextWrite', { value })],
    // Independent steps seldom reach a backlog, playback in Review or a disturbed start.
    [5, ...Array(5).fill(speakWholePhrase)],
    [3, speakWholePhrase, stopSession, requestPlayback, setOutput],
    [3, stopSession, injectFault, requestPlayback, startSession, setOutput],
    [3, clearFaults, setOutput, startSession],
  ];
  const groups = rows.map(([weight, ...steps]) => ({
    weight,
    arbitrary: fc.tuple(...steps),
  }));
  return fc
    .array(fc.oneof(...groups), { maxLength: 50, size: 'max' })
    .map(stepGroups => stepGroups.flat());
}

/** Returns the arbitrary of a phone's initial state and the steps that follow, in `modes`. */
export function createSequenceArbitrary(modes) {
  const modeArbitrary = fc.constantFrom(...modes);
  return fc.record(
    {
      mode: modeArbitrary,
      balanceSeconds: fc.constantFrom(1200, 121, 8, 3),
      // Polish is recognized online only, so it starts with consent.
      sourceLang: fc.constantFrom('es', 'fr', 'pl'),
      isScreenReaderEnabled: fc.constantFrom(false, false, false, true),
      dialogBackgroundMs: fc.constantFrom(0, 300),
      steps: createStepsArbitrary(modeArbitrary),
    },
    { noNullPrototype: true },
  );
}

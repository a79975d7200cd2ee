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

function createStepArbitrary(modeArbitrary) {
  const value = fc.boolean();
  const phraseIndex = fc.nat(3);
  const defineStep = (weight, type, fields) => ({
    weight,
    arbitrary: fc.record(
      {
        type: fc.constant(type),
        ...fields,
        // The time until the next step. With null, not even a promise resolves.
        delayMs: fc.constantFrom(0, null, 100, 400, 1000, 2000, 3500, 6000),
      },
      { noNullPrototype: true },
    ),
  });

  return fc.oneof(
    defineStep(40, 'speakWords', {
      wordCount: fc.integer({ min: 1, max: 6 }),
      translationDelayMs: fc.constantFrom(100, 0, 100, 900, 4000, HANG_MS),
    }),
    defineStep(22, 'startSession', {
      mode: modeArbitrary,
      keepsPhrases: value,
    }),
    defineStep(3, 'stopSession'),
    defineStep(1, 'discardSession'),
    defineStep(2, 'setPaused', { value }),
    defineStep(2, 'setMuted', { value }),
    defineStep(4, 'selectTurn', {
      side: fc.constantFrom('sourceLang', 'targetLang'),
    }),
    defineStep(2, 'finishTurn'),
    defineStep(1, 'skipToLive'),
    defineStep(4, 'replayPhrase', { phraseIndex }),
    defineStep(3, 'speakTypedText'),
    defineStep(2, 'setConsent', { value }),
    defineStep(2, 'updateSettings', {
      change: fc.constantFrom(...SETTING_CHANGES),
    }),
    defineStep(1, 'applySetup', {
      mode: modeArbitrary,
      sourceLang: fc.constantFrom('es', 'pl'),
    }),
    defineStep(2, 'savePhrase', { phraseIndex }),
    defineStep(1, 'exportData'),
    defineStep(1, 'deleteAllData'),
    defineStep(3, 'buyPack', {
      outcome: fc.constantFrom('purchased', 'pending', 'cancelled', 'failed'),
    }),
    defineStep(1, 'approvePurchases'),
    defineStep(1, 'replayTransaction'),
    defineStep(5, 'setOutput', {
      outputName: fc.constantFrom(...Object.keys(OUTPUTS)),
    }),
    defineStep(1, 'emitInterruption'),
    defineStep(1, 'leaveApp'),
    defineStep(1, 'setNetwork', { value }),
    defineStep(1, 'emitRecognizerError'),
    defineStep(2, 'emitLateVoiceEvent', {
      eventName: fc.constantFrom('started', 'finished', 'failed'),
    }),
    defineStep(10, 'injectFault', { fault: fc.constantFrom(...FAULTS) }),
    defineStep(4, 'clearFaults'),
    defineStep(1, 'relaunchApp'),
    defineStep(1, 'killAtNextWrite', { value }),
  );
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
      steps: fc.array(createStepArbitrary(modeArbitrary), {
        maxLength: 60,
        size: 'max',
      }),
    },
    { noNullPrototype: true },
  );
}

import { MAX_SPEED } from '../../constants/audio';
import { createEmitter } from '../../utils/createEmitter';
import { playUtterance } from './playUtterance';
import { selectVoice } from './selectVoice';
import { splitSpeechText } from './splitSpeechText';

export const CATCH_UP_WAITING_COUNT = 2;
const CATCH_UP_SPEED_STEP = 0.25;

/**
 * Plays items one at a time. An item is `{id, text, language, onStart?}`, and
 * its promise resolves with `finished`, `failed`, `noVoice` or `cancelled`.
 * `getPlaybackOptions(item)` is read when the item's turn comes, and returns
 * `{preferredVoiceIds, speed, catchUp, earphonesOnly}`.
 */
export function createPlaybackQueue({
  voiceEngine,
  loadVoices,
  getPlaybackOptions,
}) {
  const emitter = createEmitter(['changed']);
  let waitingEntries = [];
  let currentEntry = null;
  let speedIncrease = 0;

  function getQueueState() {
    return {
      currentItemId: currentEntry?.item.id ?? null,
      waitingCount: waitingEntries.length,
      speedIncrease,
    };
  }

  function emitChanged() {
    emitter.emitEvent('changed', getQueueState());
  }

  function updateSpeedIncrease({ speed, catchUp }) {
    if (!catchUp) {
      speedIncrease = 0;
    } else if (waitingEntries.length > CATCH_UP_WAITING_COUNT) {
      speedIncrease += CATCH_UP_SPEED_STEP;
    }
    speedIncrease = Math.min(speedIncrease, MAX_SPEED - speed);
  }

  async function speakItem(item, options, signal) {
    const voices = await loadVoices(item.language);
    const voice = selectVoice(voices, options.preferredVoiceIds);
    if (!voice) {
      return 'noVoice';
    }
    const { speed, earphonesOnly } = options;
    for (const text of splitSpeechText(item.text)) {
      const request = { text, voiceId: voice.id, speed, earphonesOnly };
      const outcome = signal.aborted
        ? 'cancelled'
        : await playUtterance(voiceEngine, request, {
            signal,
            onStart: () => item.onStart?.(),
          });
      if (outcome !== 'finished') {
        return outcome;
      }
    }
    return 'finished';
  }

  async function playNextEntry() {
    currentEntry = waitingEntries.shift() ?? null;
    if (!currentEntry) {
      speedIncrease = 0;
      emitChanged();
      return;
    }
    const { item, isRequested, abortController, resolve } = currentEntry;
    const options = getPlaybackOptions(item);
    let { speed } = options;
    // A user's request is no part of the backlog, so catch-up neither affects it nor ends with it.
    if (!isRequested) {
      updateSpeedIncrease(options);
      speed += speedIncrease;
    }
    // Emitted before the voice starts, so that Conversation closes the microphone first.
    emitChanged();
    resolve(
      await speakItem(item, { ...options, speed }, abortController.signal),
    );
    playNextEntry();
  }

  function addEntry(item, isRequested) {
    return new Promise(resolve => {
      const abortController = new AbortController();
      const entry = { item, isRequested, abortController, resolve };
      waitingEntries.splice(isRequested ? 0 : waitingEntries.length, 0, entry);
      if (currentEntry) {
        emitChanged();
      } else {
        playNextEntry();
      }
    });
  }

  function cancelEntries(shouldCancel) {
    const cancelledEntries = waitingEntries.filter(shouldCancel);
    waitingEntries = waitingEntries.filter(entry => !shouldCancel(entry));
    cancelledEntries.forEach(entry => entry.resolve('cancelled'));
    if (currentEntry && shouldCancel(currentEntry)) {
      currentEntry.abortController.abort();
    }
    emitChanged();
  }

  return {
    getQueueState,
    addListener: emitter.addListener,
    isBusy: () => currentEntry !== null,
    /** Appends a live phrase. */
    enqueueItem: item => addEntry(item, false),
    /** Plays a user's request after the current live phrase, in place of an earlier request. */
    requestItem(item) {
      cancelEntries(entry => entry.isRequested);
      return addEntry(item, true);
    },
    cancelItem: id => cancelEntries(entry => entry.item.id === id),
    clearQueue: () => cancelEntries(() => true),
    skipToNewestItem() {
      const newestEntry = waitingEntries.at(-1) ?? currentEntry;
      speedIncrease = 0;
      cancelEntries(entry => entry !== newestEntry);
    },
  };
}

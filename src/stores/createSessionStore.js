import { createStore } from 'zustand/vanilla';
import { getVoiceSettings } from '../services/playback/getVoiceSettings';
import { createLiveSession } from '../services/session/createLiveSession';
import { warmUpEngines } from '../services/session/warmUpEngines';
import { prepareSessionStart } from './prepareSessionStart';
import {
  readPairSummary,
  readRequiredModels,
  readStartBlocker,
} from './readStartBlocker';
import { selectActiveMode } from './sessionSelectors';

const INITIAL_LIVE_STATE = {
  caption: '',
  audioLevel: 0,
  lastDelayMs: null,
  isMicrophoneOpen: false,
  isOnline: false,
  isMuted: false,
  isAwaitingTap: false,
  hasUnrecognizedSound: false,
  hasPlaybackFailed: false,
};

const INITIAL_STATE = {
  ...INITIAL_LIVE_STATE,
  state: 'idle',
  mode: null,
  sourceLang: null,
  targetLang: null,
  turnLang: null,
  stopReason: null,
  errorCode: null,
  phrases: [],
};

function upsertPhrase(phrases, phrase) {
  // Only the newest phrases change, and a new one is the only kind that is translating.
  if (phrase.status === 'translating') {
    return phrases.concat(phrase);
  }
  const index = phrases.findLastIndex(({ id }) => id === phrase.id);
  const nextPhrases = phrases.slice();
  nextPhrases[index] = phrase;
  return nextPhrases;
}

/** Holds the one live session and its phrases, which stay in memory only. */
export function createSessionStore(platform, stores, playbackQueue) {
  // Every session since the last discard; Continue appends one.
  let sessions = [];
  let activeSession = null;
  let releasePromise = Promise.resolve();
  let startCount = 0;

  return createStore((set, get) => {
    function setStopped(stopReason, errorCode = null) {
      const state = stopReason === 'recognizerError' ? 'error' : 'stopped';
      set({ ...INITIAL_LIVE_STATE, state, stopReason, errorCode });
      platform.device.triggerHaptic(
        stopReason === 'user' ? 'light' : 'warning',
      );
    }

    function handleSessionStop(stopReason, errorCode, sessionReleased) {
      activeSession = null;
      releasePromise = sessionReleased.then(() => set({ isFinishing: false }));
      set({ isFinishing: true });
      setStopped(stopReason, errorCode);
      if (errorCode) {
        // The cause may be a removed model or permission, which Start must then show.
        stores.languages.getState().refreshLanguages();
        stores.device.getState().refreshDevice();
      }
    }

    function openSession(mode) {
      const getPreferences = stores.preferences.getState;
      const getMinutes = stores.minutes.getState;
      // Speech requested while starting must end before the microphone opens.
      playbackQueue.clearQueue();
      activeSession = createLiveSession({
        mode,
        onlineLanguages: readPairSummary(stores, mode).onlineLanguages,
        isScreenReaderEnabled: stores.device.getState().isScreenReaderEnabled,
        platform,
        playbackQueue,
        ledger: {
          getBalanceSeconds: () => getMinutes().balanceSeconds,
          recordUsage: usage => getMinutes().recordUsage(usage),
        },
        getSettings: () => getPreferences()[mode],
        onChange: set,
        onPhraseChange: phrase =>
          set({ phrases: upsertPhrase(get().phrases, phrase) }),
        onStop: handleSessionStop,
      });
      sessions.push(activeSession);
      platform.device.triggerHaptic('light');
      warmUpEngines({
        platform,
        directions: readRequiredModels(stores, mode).filter(
          model => model.type === 'translation',
        ),
        loadVoices: stores.languages.getState().loadVoices,
        ...getVoiceSettings(getPreferences(), mode),
      });
    }

    async function runStart(mode) {
      const startIndex = ++startCount;
      const isCancelled = () => startIndex !== startCount;
      const { state, stopReason } = get();
      const { sourceLang, targetLang } = stores.preferences.getState()[mode];
      const languages = { sourceLang, targetLang, turnLang: sourceLang };
      // Speech from before the start is not restricted to earphones.
      playbackQueue.clearQueue();
      set({ ...languages, mode, state: 'starting', stopReason: null });
      await releasePromise;
      await prepareSessionStart(platform, stores, { mode, isCancelled });
      if (isCancelled()) {
        return;
      }
      if (readStartBlocker(stores, mode)) {
        set({ state, stopReason });
      } else if (!platform.routeMonitor.isForeground()) {
        setStopped('background');
      } else {
        openSession(mode);
      }
    }

    return {
      ...INITIAL_STATE,
      /** True from a stop until the last words have arrived and the route is released. */
      isFinishing: false,

      async startSession(mode) {
        if (!selectActiveMode(get())) {
          get().discardSession();
          await runStart(mode);
        }
      },

      /** Starts a new session in the ended one's mode, and keeps its phrases. */
      async continueSession() {
        const { mode, stopReason } = get();
        if (stopReason) {
          await runStart(mode);
        }
      },

      stopSession() {
        if (activeSession) {
          activeSession.stopSession('user');
        } else if (get().state === 'starting') {
          startCount += 1;
          setStopped('user');
        }
        return releasePromise;
      },

      /** Stops a running session and forgets its phrases. */
      discardSession() {
        get().stopSession();
        sessions.forEach(session => session.discardPhrases());
        sessions = [];
        playbackQueue.clearQueue();
        set(INITIAL_STATE);
      },

      stopOnlineSession() {
        if (activeSession?.usesOnlineRecognition) {
          get().stopSession();
        }
      },

      setPaused: isPaused => activeSession?.setPaused(isPaused),
      setMuted: isMuted => activeSession?.setMuted(isMuted),
      selectTurn: language => activeSession?.selectTurn(language),
      finishTurn: () => activeSession?.finishTurn(),
      handleBalanceChange: () => activeSession?.handleBalanceChange(),
      applyRouteSettings: () => activeSession?.applyRouteSettings(),
    };
  });
}

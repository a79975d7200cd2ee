import { createStore } from 'zustand/vanilla';
import { isEarphoneOutput } from '../services/audio/routes';
import { createPlaybackQueue } from '../services/playback/createPlaybackQueue';
import { getVoiceSettings } from '../services/playback/getVoiceSettings';
import { selectActiveMode } from './sessionSelectors';

/** Returns the app's one playback queue, and the store that screens use for it. */
export function createPlaybackStore(platform, stores) {
  function isEarphonesOnly(item) {
    const activeMode = selectActiveMode(stores.session.getState());
    return item.mode === 'interpreter' || activeMode === 'interpreter';
  }

  const playbackQueue = createPlaybackQueue({
    voiceEngine: platform.voiceEngine,
    loadVoices: language => stores.languages.getState().loadVoices(language),
    getPlaybackOptions: item => ({
      ...getVoiceSettings(stores.preferences.getState(), item.mode),
      ...item.voiceSettings,
      earphonesOnly: isEarphonesOnly(item),
    }),
  });

  const playback = createStore(() => ({
    ...playbackQueue.getQueueState(),

    /**
     * Plays `{id, text, language, mode, voiceSettings?}` with the voice and speed of
     * `mode`. Resolves with the queue's outcome, or `earphones` when those are missing.
     */
    async playText(item) {
      const { route } = stores.device.getState();
      if (isEarphonesOnly(item) && !isEarphoneOutput(route.output)) {
        return 'earphones';
      }
      return playbackQueue.requestItem(item);
    },
    stopText: playbackQueue.cancelItem,
    skipToLive: playbackQueue.skipToNewestItem,
  }));
  playbackQueue.addListener('changed', playback.setState);

  return { playback, playbackQueue };
}

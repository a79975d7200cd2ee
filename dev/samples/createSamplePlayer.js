import { getSampleLines } from './talks';

const START_DELAY_MS = 700;
const LINE_GAP_MS = 1300;
const NOISE_DURATION_MS = 30000;
const CHARACTER_DURATION_MS = 75;
const SYLLABLE_DURATION_MS = 180;
const SYLLABIC_LANGUAGES = ['ja', 'ko', 'zh-Hans', 'zh-Hant'];

function getDurationMs(line, language) {
  return SYLLABIC_LANGUAGES.includes(language)
    ? line.length * SYLLABLE_DURATION_MS
    : line.length * CHARACTER_DURATION_MS;
}

/** Speaks the sample talks into the fake recognizer whenever it starts. */
export function createSamplePlayer({ recognizer, routeMonitor }) {
  const behavior = {
    /** `automatic`, `tour`, `dialogue` or `off`. */
    autoplay: 'automatic',
  };
  const nextLineIndexes = { tour: 0, dialogue: 0 };
  let timerId = null;

  // The recognizer is not told the mode, but only Conversation uses the loudspeaker.
  function getTalkKind() {
    if (['tour', 'dialogue'].includes(behavior.autoplay)) {
      return behavior.autoplay;
    }
    const isOnSpeaker = routeMonitor.getRoute().output.type === 'speaker';
    return isOnSpeaker ? 'dialogue' : 'tour';
  }

  function scheduleAutoplay(delayMs) {
    clearTimeout(timerId);
    timerId = setTimeout(() => {
      const kind = getTalkKind();
      const language = recognizer.getActiveRequest()?.language;
      if (
        behavior.autoplay !== 'off' &&
        language &&
        nextLineIndexes[kind] < getSampleLines(kind, language).length
      ) {
        speakNextLine();
      }
    }, delayMs);
  }

  function speakNextLine() {
    const language = recognizer.getActiveRequest()?.language;
    if (!language) {
      return;
    }
    clearTimeout(timerId);
    const kind = getTalkKind();
    const lines = getSampleLines(kind, language);
    const line = lines[nextLineIndexes[kind] % lines.length];
    nextLineIndexes[kind] += 1;
    const durationMs = getDurationMs(line, language);
    recognizer.simulateSpeech(line, durationMs);
    if (kind === 'tour') {
      scheduleAutoplay(durationMs + LINE_GAP_MS);
    }
  }

  function playNoise() {
    clearTimeout(timerId);
    recognizer.simulateSpeech('', NOISE_DURATION_MS);
  }

  recognizer.behavior.onStart = () => scheduleAutoplay(START_DELAY_MS);

  // A session releases the route when it stops, so the next one starts at line 0.
  routeMonitor.addHardwareListener(() => {
    if (!routeMonitor.isRouteSelected()) {
      Object.assign(nextLineIndexes, { tour: 0, dialogue: 0 });
    }
  });

  return { behavior, speakNextLine, playNoise };
}

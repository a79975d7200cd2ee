import { FRAME_MS } from './createAudioTimeline';

const UNRECOGNIZED_SOUND_MS = 20000;
/** Below this, a level that stands out from the noise is still a quiet room. */
const AUDIBLE_DECIBELS = -50;
/** Above this, even a steady level counts as sound. */
const LOUD_DECIBELS = -35;
/** Quiet for this long restarts the count. */
const QUIET_MS = 5000;

/** Calls `onChange(true)` after 20 s of sound without words, and `onChange(false)` on a reset. */
export function createSoundMonitor(onChange) {
  let soundMs = 0;
  let quietMs = 0;
  let isActive = false;

  function setActive(nextIsActive) {
    if (nextIsActive !== isActive) {
      isActive = nextIsActive;
      onChange(isActive);
    }
  }

  function addLevel(decibels, isVoiced) {
    const isSound = decibels > (isVoiced ? AUDIBLE_DECIBELS : LOUD_DECIBELS);
    quietMs = isSound ? 0 : quietMs + FRAME_MS;
    if (quietMs >= QUIET_MS) {
      soundMs = 0;
    } else if (isSound) {
      soundMs += FRAME_MS;
    }
    setActive(isActive || soundMs >= UNRECOGNIZED_SOUND_MS);
  }

  function resetSound() {
    soundMs = 0;
    setActive(false);
  }

  return { addLevel, resetSound };
}

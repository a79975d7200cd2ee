import { ENGINE_CALL_TIMEOUT_MS } from '../../constants/timeouts';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { isEarphoneOutput, isSameOutput } from '../audio/routes';

/**
 * Holds the audio route and the screen for a live session. Calls `onChange` for
 * each usable route, and `onLost(stopReason)` when the session can no longer use them.
 */
export function createAudioSession({
  platform,
  requiresEarphones,
  onChange,
  onLost,
}) {
  const { routeMonitor, device } = platform;
  let initialOutput = null;
  let output = null;
  let lastSelection = Promise.resolve();

  function handleRoute(route) {
    output = route.output;
    initialOutput ??= output;
    // Cars and loudspeakers report the same type as earphones, so any other device is a loss.
    const hasEarphones =
      isEarphoneOutput(output) && isSameOutput(output, initialOutput);
    if (requiresEarphones && !hasEarphones) {
      onLost('routeLost');
    } else {
      onChange();
    }
  }

  function handleSelectionError({ code }) {
    onLost(code === 'interruption' ? 'interruption' : 'recognizerError');
  }

  const removeListeners = [
    routeMonitor.addListener('routeChanged', route => {
      // Changes before the first selection completes come from the app's own setup.
      if (initialOutput) {
        handleRoute(route);
      }
    }),
    routeMonitor.addListener('interruption', () => onLost('interruption')),
    routeMonitor.addListener('background', () => onLost('background')),
  ];
  device.setKeepAwake(true);

  return {
    isRouteSelected: () => output !== null,
    isLoudspeakerOutput: () => output !== null && !isEarphoneOutput(output),
    selectRoute({ inputMic, outputRoute }) {
      lastSelection = runWithTimeout(
        () => routeMonitor.selectRoute({ inputMic, outputRoute }),
        ENGINE_CALL_TIMEOUT_MS,
      ).then(handleRoute, handleSelectionError);
    },
    /** Releases the screen at once, and the route after `microphoneClosed` resolves. */
    async releaseAudioSession(microphoneClosed) {
      removeListeners.forEach(removeListener => removeListener());
      device.setKeepAwake(false);
      await Promise.all([microphoneClosed, lastSelection]);
      // The session has ended, and the next selection replaces a route that stays held.
      await Promise.allSettled([
        runWithTimeout(
          () => routeMonitor.releaseRoute(),
          ENGINE_CALL_TIMEOUT_MS,
        ),
      ]);
    },
  };
}

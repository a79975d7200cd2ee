import { createCodedError } from '../../src/utils/createCodedError';
import { waitForDelay } from './waitForDelay';

/** Settles as a model download does, given the engine's `behavior` and the `network`. */
export async function simulateDownload(behavior, network) {
  if (!network.isAvailable) {
    throw createCodedError('offline', 'No network at download start');
  }
  await waitForDelay(behavior.downloadDelayMs);
  if (!network.isAvailable) {
    throw createCodedError('offline', 'Network lost during download');
  }
  if (behavior.downloadErrorCode) {
    throw createCodedError(behavior.downloadErrorCode, 'Simulated failure');
  }
}

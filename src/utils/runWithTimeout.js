import { createCodedError } from './createCodedError';

/** Settles as `operation()` does, or rejects with code `timeout` after `timeoutMs`. */
export function runWithTimeout(operation, timeoutMs) {
  return new Promise((resolve, reject) => {
    const result = operation();
    const timerId = setTimeout(() => {
      const message = `Operation exceeded timeoutMs=${timeoutMs}`;
      reject(createCodedError('timeout', message));
    }, timeoutMs);
    Promise.resolve(result)
      .finally(() => clearTimeout(timerId))
      .then(resolve, reject);
  });
}

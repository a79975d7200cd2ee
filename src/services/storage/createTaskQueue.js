import { runWithTimeout } from '../../utils/runWithTimeout';

/**
 * Returns `runTask(task)`, which runs async tasks one at a time and rejects with
 * code `timeout` after `timeoutMs`. A task that times out while waiting never
 * runs. One that has started keeps the queue, so it cannot overwrite a later one.
 */
export function createTaskQueue(timeoutMs) {
  let lastTask = Promise.resolve();

  return async function runTask(task) {
    let isCancelled = false;
    const result = lastTask.then(() => (isCancelled ? undefined : task()));
    lastTask = Promise.allSettled([result]);
    try {
      return await runWithTimeout(() => result, timeoutMs);
    } finally {
      isCancelled = true;
    }
  };
}

const ACTIVE_STATES = ['starting', 'listening', 'speaking', 'paused'];
const REPORTED_FAILURE_COUNT = 3;

/** Returns the mode of the running session, or null. */
export function selectActiveMode(session) {
  return ACTIVE_STATES.includes(session.state) ? session.mode : null;
}

/** Returns whether a session has ended with phrases to review. */
export function selectIsReviewing(session) {
  return session.stopReason !== null && session.phrases.length > 0;
}

/** Returns `starting`, `listening` or `paused` for a running session. */
export function selectMicrophoneStatus(session) {
  if (session.state === 'starting') {
    return 'starting';
  }
  return session.isMicrophoneOpen ? 'listening' : 'paused';
}

/** Returns whether the last several phrases all failed to translate. */
export function selectIsTranslationFailing({ phrases }) {
  // One more is read, because the newest phrase may still be translating.
  const statuses = phrases
    .slice(-REPORTED_FAILURE_COUNT - 1)
    .map(phrase => phrase.status);
  const failures = statuses
    .slice(statuses.lastIndexOf('translated') + 1)
    .filter(status => status === 'failed');
  return failures.length >= REPORTED_FAILURE_COUNT;
}

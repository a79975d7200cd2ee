const ACTIVE_STATES = ['starting', 'listening', 'speaking', 'paused'];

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

/** The timeout of an engine call that only reads or sets state. */
export const ENGINE_CALL_TIMEOUT_MS = 8000;

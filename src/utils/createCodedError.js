/** Returns an Error with a `code` property. `message` must not contain user text. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

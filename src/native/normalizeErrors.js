import { createCodedError } from '../utils/createCodedError';

export const DOWNLOAD_ERROR_CODES = ['offline', 'declined', 'timeout'];

export function normalizeErrorCode(code, expectedCodes) {
  return expectedCodes.includes(code) ? code : 'failed';
}

/**
 * Returns `methods` as async functions that reject with one of the method's codes
 * in `errorCodesByMethod`, or with `failed`. The message is replaced because a
 * platform's message can quote user text; the original error is the `cause`.
 */
export function normalizeErrors(methods, errorCodesByMethod = {}) {
  function wrapMethod(methodName) {
    return async (...args) => {
      try {
        return await methods[methodName](...args);
      } catch (cause) {
        const expectedCodes = errorCodesByMethod[methodName] ?? [];
        const code = normalizeErrorCode(cause.code, expectedCodes);
        const message = `${methodName} rejected with code "${code}"`;
        throw Object.assign(createCodedError(code, message), { cause });
      }
    };
  }

  return Object.fromEntries(
    Object.keys(methods).map(name => [name, wrapMethod(name)]),
  );
}

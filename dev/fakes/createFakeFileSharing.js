import { createCodedError } from '../../src/utils/createCodedError';

export function createFakeFileSharing() {
  const controls = {
    behavior: { shouldFail: false },
    /** The files in the cache directory, as `{fileName, mimeType, content}`. */
    files: [],
  };

  const fileSharing = {
    async shareFile(file) {
      if (controls.behavior.shouldFail) {
        throw createCodedError('failed', 'Simulated failure');
      }
      controls.files.push(file);
    },
    async removeSharedFiles() {
      controls.files = [];
    },
  };

  return { fileSharing, controls };
}

import { Platform, Share } from 'react-native';
import { FileSystem } from 'react-native-file-access';
import { createFileSharing } from './createFileSharing';

jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: jest.fn(),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const FILE = {
  fileName: 'sotto export.json',
  mimeType: 'application/json',
  content: '{}',
};
const FILE_PATH = '/cache/exports/sotto export.json';
const nativeModule = { shareFile: jest.fn() };
const fileSharing = createFileSharing(nativeModule);

beforeEach(() => {
  jest.resetAllMocks();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest.replaceProperty(Platform, 'OS', 'ios');
  FileSystem.exists.mockResolvedValue(false);
});

describe('shareFile', () => {
  it('writes the content to a new export directory', async () => {
    await fileSharing.shareFile(FILE);
    expect(FileSystem.mkdir).toHaveBeenCalledWith('/cache/exports');
    expect(FileSystem.writeFile).toHaveBeenCalledWith(FILE_PATH, '{}');
  });

  it('does not create an existing export directory', async () => {
    FileSystem.exists.mockResolvedValue(true);
    await fileSharing.shareFile(FILE);
    expect(FileSystem.mkdir).not.toHaveBeenCalled();
  });

  it('shares an encoded file URL on iOS', async () => {
    await fileSharing.shareFile(FILE);
    expect(Share.share).toHaveBeenCalledWith({
      url: 'file:///cache/exports/sotto%20export.json',
    });
  });

  it('resolves on iOS when Share.share never settles', async () => {
    Share.share.mockReturnValue(new Promise(() => {}));
    const result = fileSharing.shareFile(FILE);
    await jest.runAllTimersAsync();
    await expect(result).resolves.toBeUndefined();
  });

  it('shares through the native module on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await fileSharing.shareFile(FILE);
    expect(nativeModule.shareFile).toHaveBeenCalledWith(
      FILE_PATH,
      'application/json',
    );
    expect(Share.share).not.toHaveBeenCalled();
  });

  it('rejects without opening the sheet when the write fails', async () => {
    FileSystem.writeFile.mockRejectedValue({ code: 'ERR' });
    await expect(fileSharing.shareFile(FILE)).rejects.toMatchObject({
      code: 'failed',
    });
    expect(Share.share).not.toHaveBeenCalled();
  });
});

describe('removeSharedFiles', () => {
  it('deletes the export directory', async () => {
    FileSystem.exists.mockResolvedValue(true);
    await fileSharing.removeSharedFiles();
    expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
  });

  it('does not unlink a missing export directory', async () => {
    await fileSharing.removeSharedFiles();
    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });
});

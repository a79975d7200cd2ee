// These libraries look up their native modules at import. Import this file before src/native.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { exists: jest.fn(), mkdir: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: () => [] }));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

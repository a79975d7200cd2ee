import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { clearAllMockStorages } from '@react-native-async-storage/async-storage/jest';
import { createStorage } from './createStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

beforeEach(clearAllMockStorages);

it.each(['ledger', 'userData'])(
  'stores %s in the database of that name',
  async databaseName => {
    await createStorage()[databaseName].setMany({ version: '1' });
    await expect(
      createAsyncStorage(databaseName).getItem('version'),
    ).resolves.toBe('1');
  },
);

it('reads a removed key as null', async () => {
  const { userData } = createStorage();
  await userData.setMany({ first: '1', second: '2' });
  await userData.removeMany(['first']);
  await expect(userData.getMany(['first', 'second'])).resolves.toEqual({
    first: null,
    second: '2',
  });
});

it('maps a database error to failed', async () => {
  jest
    .spyOn(createAsyncStorage('ledger'), 'getAllKeys')
    .mockRejectedValue(new Error('disk I/O error'));
  await expect(createStorage().ledger.getAllKeys()).rejects.toMatchObject({
    code: 'failed',
  });
});

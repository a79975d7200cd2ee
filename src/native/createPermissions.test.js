import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import { createPermissions } from './createPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createPermissionsOn(os) {
  jest.replaceProperty(Platform, 'OS', os);
  return createPermissions();
}

describe('on iOS', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps the check result %s to %s', async (result, status) => {
    check.mockResolvedValue(result);
    await expect(
      createPermissionsOn('ios').getPermissionStatuses(),
    ).resolves.toEqual({ microphone: status, speechRecognition: status });
  });

  it('reports the answer to each request separately', async () => {
    request.mockImplementation(async permission =>
      permission === PERMISSIONS.IOS.MICROPHONE ? 'granted' : 'blocked',
    );
    await expect(
      createPermissionsOn('ios').requestPermissions(),
    ).resolves.toEqual({ microphone: 'granted', speechRecognition: 'denied' });
  });
});

describe('on Android', () => {
  async function refuseMicrophone() {
    const permissions = createPermissionsOn('android');
    request.mockResolvedValue('blocked');
    await permissions.requestPermissions();
    return permissions;
  }

  beforeEach(() => {
    check.mockResolvedValue('denied');
  });

  it('reports only the microphone, undetermined before a request', async () => {
    await expect(
      createPermissionsOn('android').getPermissionStatuses(),
    ).resolves.toStrictEqual({ microphone: 'undetermined' });
  });

  it.each(['denied', 'blocked'])(
    'maps the request result %s to denied',
    async result => {
      request.mockResolvedValue(result);
      await expect(
        createPermissionsOn('android').requestPermissions(),
      ).resolves.toEqual({ microphone: 'denied' });
    },
  );

  it('reports denied after a refusal, although check never does', async () => {
    const permissions = await refuseMicrophone();
    await expect(permissions.getPermissionStatuses()).resolves.toEqual({
      microphone: 'denied',
    });
  });

  it('reports a grant that follows a refusal', async () => {
    const permissions = await refuseMicrophone();
    check.mockResolvedValue('granted');
    await expect(permissions.getPermissionStatuses()).resolves.toEqual({
      microphone: 'granted',
    });
  });

  it('reports undetermined after the system settings were opened', async () => {
    const permissions = await refuseMicrophone();
    await permissions.openSettings();
    await expect(permissions.getPermissionStatuses()).resolves.toEqual({
      microphone: 'undetermined',
    });
  });
});

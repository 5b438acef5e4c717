import {Appearance, BackHandler, Linking} from 'react-native';

import {systemCapabilities} from '@/device/system';

import {testContract} from '../contracts/contract';
import {permissionsContract} from '../contracts/system';
import {shareAsync} from '../fakes/packages/expo-sharing';
import {permissionStatuses, sandboxFiles} from '../fakes/phoneState';

const {openLink, permissions, shareFile, subscribeToBackButton} =
  systemCapabilities;

describe('permissions', () => {
  beforeEach(() => permissionStatuses.clear());

  testContract(permissionsContract, () => ({
    permissions,
    denyPermission: name => permissionStatuses.set(name, 'denied'),
  }));
});

describe('shareFile', () => {
  test('passes the file and its type to the share sheet', async () => {
    const uri = `${sandboxFiles.cacheUri}/board.pdf`;
    await sandboxFiles.write(uri, '%PDF');
    await shareFile(uri, 'application/pdf');
    expect(shareAsync).toHaveBeenCalledWith(uri, {mimeType: 'application/pdf'});
  });

  test('rejects for a missing file', async () => {
    const uri = `${sandboxFiles.cacheUri}/missing.pdf`;
    await expect(shareFile(uri, 'application/pdf')).rejects.toThrow();
  });
});

describe('openLink', () => {
  test('opens a web link with its scheme in lower case', async () => {
    await openLink('Https://example.org/Plan');
    expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/Plan');
  });

  test.each(['tel:123', 'spolia://capture', 'example.org'])('rejects %s', url =>
    expect(openLink(url)).rejects.toThrow('is not http or https'),
  );
});

test('a back button subscriber consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  subscribeToBackButton(listener);

  const isConsumed = addEventListener.mock.calls[0][1]();

  expect(isConsumed).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance reaches the system as %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  systemCapabilities.setColorScheme(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

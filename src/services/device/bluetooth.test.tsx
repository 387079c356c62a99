import { PermissionsAndroid, Platform } from 'react-native';

import { createBluetoothTransport } from './bluetooth';

const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;

function stubAndroid(apiLevel: number, answer = 'granted') {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(
      async (names) => Object.fromEntries(names.map((name) => [name, answer])) as never,
    );
}

afterEach(() => jest.restoreAllMocks());

describe('the Bluetooth transport', () => {
  it.each([
    [30, 'connect', []],
    [30, 'scan', [ACCESS_FINE_LOCATION]],
    [31, 'connect', [BLUETOOTH_CONNECT, BLUETOOTH_SCAN]],
    [31, 'scan', [BLUETOOTH_CONNECT, BLUETOOTH_SCAN]],
  ] as const)('on API level %d asks, to %s, for %j', async (apiLevel, purpose, expectedNames) => {
    const requestMultiple = stubAndroid(apiLevel);

    await expect(createBluetoothTransport().requestPermission(purpose)).resolves.toBe('granted');
    expect(requestMultiple.mock.calls.flat(2)).toEqual(expectedNames);
  });

  it.each([
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ])('reports the answer %s as %s', async (answer, expectedPermission) => {
    stubAndroid(31, answer);

    await expect(createBluetoothTransport().requestPermission('scan')).resolves.toBe(
      expectedPermission,
    );
  });

  it('is unsupported in a build without the native module', async () => {
    await expect(createBluetoothTransport().getAdapterState()).resolves.toBe('unsupported');
  });
});

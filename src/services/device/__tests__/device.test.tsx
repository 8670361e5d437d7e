// Expo's modules are mocked here, so these hold only the app's side of each call.
import { getDocumentAsync } from 'expo-document-picker';
import { getNetworkStateAsync } from 'expo-network';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from '../deviceFiles';
import { deviceNetwork } from '../deviceNetwork';
import { randomId } from '../randomId';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomBytes: (count) => new Uint8Array(count).fill(0xff) }));

it.each([
    [{ isConnected: false }, false],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: true }, true],
])('takes the network state %j as online: %p', async (state, online) => {
    getNetworkStateAsync.mockResolvedValue(state);
    expect(await deviceNetwork.isOnline()).toBe(online);
});

it('has no file when the user backs out of the picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceFiles.pickCsv()).toBeNull();
});

it('shares the later of two exports with the same name', async () => {
    await deviceFiles.shareCsv('wagers.csv', 'first');
    await deviceFiles.shareCsv('wagers.csv', 'second');
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'wagers.csv', uri: shareAsync.mock.lastCall[0] }] });
    expect(await (await deviceFiles.pickCsv()).text()).toBe('second');
});

it('makes an id from the phone’s random bytes', () => {
    expect(randomId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

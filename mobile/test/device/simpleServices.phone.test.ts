import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import { phoneServices } from '@/device/expo/phoneServices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));

const { storage, secrets, clipboard, haptics, connectivity } = phoneServices;

test('storage gives many values in the order asked, with null for a missing one', async () => {
  const entries = Array.from({ length: 600 }, (_, index) => [
    `k${index}`,
    `v${index}`,
  ]);
  await storage.setMany(entries);
  await storage.removeMany(['k300']);
  expect(await storage.getMany(entries.map(([key]) => key))).toEqual(
    entries.map(([key, value]) => (key === 'k300' ? null : value)),
  );
  expect(await storage.keys()).toHaveLength(599);
});

test('storage never lets AsyncStorage join two reads', async () => {
  jest.useRealTimers();
  const log = [];
  const read = async ([key]) => {
    log.push(`start ${key}`);
    await new Promise((resolve) => setTimeout(resolve));
    log.push(`end ${key}`);
    return [[key, null]];
  };
  AsyncStorage.multiGet
    .mockImplementationOnce(read)
    .mockImplementationOnce(read);
  await Promise.all([storage.getMany(['a']), storage.getMany(['b'])]);
  expect(log).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a secret is kept until it is removed', async () => {
  await secrets.set('token', 'abc');
  expect(await secrets.get('token')).toBe('abc');
  await secrets.remove('token');
  expect(await secrets.get('token')).toBeNull();
});

test('a refused copy rejects', async () => {
  setStringAsync.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  await clipboard.copy('한글');
  expect(setStringAsync).toHaveBeenCalledWith('한글');
  await expect(clipboard.copy('한글')).rejects.toThrow('refused');
});

test('a tap is light, and harmless without a motor', () => {
  impactAsync.mockRejectedValue(new Error('unavailable'));
  haptics.tap();
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a local network without internet counts as connected', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const stop = connectivity.subscribe(listener);
  const [emit] = addNetworkStateListener.mock.lastCall;
  emit({ isConnected: false });
  emit({ isConnected: true, isInternetReachable: false });
  stop();
  expect(listener.mock.calls).toEqual([[false], [true]]);
  expect(remove).toHaveBeenCalled();
});

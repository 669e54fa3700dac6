import * as authentication from 'expo-local-authentication';
import * as capture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { guard } from '@/device/expo/guard';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

const [NOTHING, PASSCODE, BIOMETRICS] = [0, 1, 3];

beforeEach(() => jest.clearAllMocks());

test.each([
  [PASSCODE, { success: true }, 'passed'],
  [BIOMETRICS, { success: true }, 'passed'],
  [BIOMETRICS, { success: false, error: 'user_cancel' }, 'refused'],
  [BIOMETRICS, { success: false, error: 'lockout' }, 'refused'],
  [PASSCODE, { success: false, error: 'not_enrolled' }, 'refused'],
])('security level %i and %j give "%s"', async (level, answer, verdict) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);
  authentication.authenticateAsync.mockResolvedValue(answer);
  expect(await guard.authenticate('Unlock')).toBe(verdict);

  const [options] = authentication.authenticateAsync.mock.calls[0];
  expect(options.promptMessage).toBe('Unlock');
  expect(options.disableDeviceFallback).toBeFalsy();
});

test('a device without a passcode is not asked', async () => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(NOTHING);
  expect(await guard.hasPasscode()).toBe(false);
  expect(await guard.authenticate('Unlock')).toBe('noPasscode');
  expect(authentication.authenticateAsync).not.toHaveBeenCalled();
});

test('the app switcher is covered in the platform’s own way', async () => {
  const [hide, show] =
    Platform.OS === 'ios'
      ? [
          capture.enableAppSwitcherProtectionAsync,
          capture.disableAppSwitcherProtectionAsync,
        ]
      : [capture.preventScreenCaptureAsync, capture.allowScreenCaptureAsync];
  await guard.hideInSwitcher(true);
  expect(hide).toHaveBeenCalledTimes(1);
  expect(show).not.toHaveBeenCalled();
  await guard.hideInSwitcher(false);
  expect(show).toHaveBeenCalledTimes(1);
});

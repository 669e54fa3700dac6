import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceGuard } from '../types';

const FULL_BLUR = 1;

// Not `isEnrolledAsync`, which is false for a passcode without a face or fingerprint.
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

export const guard: DeviceGuard = {
  hasPasscode,
  async authenticate(promptMessage) {
    if (!(await hasPasscode())) return 'noPasscode';
    const { success } = await authenticateAsync({
      promptMessage,
      requireConfirmation: false,
    });
    return success ? 'passed' : 'refused';
  },
  hideInSwitcher(hidden) {
    if (Platform.OS === 'ios') {
      return hidden
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android blanks the preview of a window that refuses screenshots.
    return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};

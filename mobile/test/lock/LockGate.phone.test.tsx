import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import { AppState } from 'react-native';
import { phoneServices } from '@/device/expo/phoneServices';
import { App } from '../../App';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const LOCKED = 'Your notes are locked';
const listeners = new Set();
let answer;

const reply = (success) => act(async () => answer({ success }));

async function become(...states) {
  for (const state of states) {
    AppState.currentState = state;
    await act(async () =>
      [...listeners].forEach((listener) => listener(state)),
    );
  }
}

async function startLocked() {
  render(<App services={phoneServices} />);
  await screen.findByText(LOCKED, {}, { timeout: 30_000 });
  await become('active');
}

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync
    .mockReset()
    .mockImplementation(() => new Promise((resolve) => (answer = resolve)));
  await AsyncStorage.setItem('preferences/1/appLock', 'true');
});

test('leaving the app hides a draft from screen readers, and unlocking finds it as it was', async () => {
  await startLocked();
  expect(screen.queryByRole('button', { name: 'New note' })).toBeNull();
  await reply(true);
  await pressButton('New note');
  fireEvent.changeText(await screen.findByLabelText('Note text'), 'My diary');

  await become('inactive', 'active');
  expect(screen.queryByText(LOCKED)).toBeNull();
  await become('background');
  expect(screen.queryByLabelText('Note text')).toBeNull();
  await become('active');
  await reply(true);
  expect(screen.getByTestId('count-charsWithSpaces')).toHaveTextContent('8');
});

describe.each(['inactive', 'background'])(
  'a prompt that makes the app %s',
  (state) => {
    test.each([true, false])(
      'brings no second prompt (passed: %s)',
      async (passed) => {
        await startLocked();
        await become(state);
        await reply(passed);
        await become('active');
        expect(authenticateAsync).toHaveBeenCalledTimes(1);
        expect(screen.queryByText(LOCKED) === null).toBe(passed);
      },
    );
  },
);

test('a failure of the system keeps the lock, and Unlock asks again', async () => {
  authenticateAsync.mockRejectedValueOnce(new Error('No activity'));
  await startLocked();
  await screen.findByText('They were not unlocked. Try again.');
  await pressButton('Unlock');
  await become('inactive', 'active');
  await reply(true);
  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('a device whose passcode was removed lets the writer in', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  await renderApp();
  await pressButton('Settings');
  await screen.findByText('Paused: this device has no passcode');
  fireEvent.press(screen.getByRole('switch', { name: 'App lock' }));
  expect(
    await screen.findByText('Needs a passcode on this device'),
  ).toBeOnTheScreen();
});

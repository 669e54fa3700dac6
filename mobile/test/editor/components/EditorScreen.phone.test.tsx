import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Platform,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { phoneServices } from '@/device/expo/phoneServices';
import * as toolbar from '@/editor/components/Toolbar';
import * as library from '@/library/components/LibraryScreen';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

// React Native's own TextInput, so that the tests see what it tells the native view.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
const { Commands } =
  Platform.OS === 'ios'
    ? require('react-native/Libraries/Components/TextInput/RCTMultilineTextInputNativeComponent')
    : require('react-native/Libraries/Components/TextInput/AndroidTextInputNativeComponent');

const field = () => screen.getByLabelText('Note text');
const resize = (size) =>
  act(() =>
    Dimensions.set({
      window: { width: 390, height: 844, scale: 3, fontScale: 1, ...size },
    }),
  );

let eventCount;
let setText;

function type(text) {
  fireEvent(field(), 'change', {
    nativeEvent: { text, eventCount: ++eventCount },
  });
}

async function startNote(text) {
  const app = await renderApp();
  await pressButton('New note');
  await screen.findByLabelText('Note text');
  type(text);
  return app;
}

beforeEach(() => {
  eventCount = 0;
  jest.clearAllMocks();
  setText = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation();
  jest.spyOn(Commands, 'focus').mockImplementation();
  jest.spyOn(Commands, 'blur').mockImplementation();
  resize();
});

test.each(['inactive', 'background'])(
  'typing is counted, and saved when the app goes %s, with no word to the field',
  async (state) => {
    const app = await startNote('👍🏽 안녕');
    expect(screen.getByTestId('count-charsWithSpaces')).toHaveTextContent('4');
    expect(screen.getByTestId('save-status')).toHaveTextContent('Unsaved');
    await act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls) {
        if (event === 'change') listener(state);
      }
    });
    await screen.findByText('Saved');
    expect(field().props.text).toBe('');
    expect(setText).not.toHaveBeenCalled();

    app.unmount();
    await renderApp();
    expect(await screen.findByText('👍🏽 안녕')).toBeOnTheScreen();
  },
);

test('undo sets the native text and caret once, even back to the text that it opened with', async () => {
  await startNote('oops');
  await pressButton('Undo typing');
  expect(setText.mock.calls.map((call) => call.slice(1))).toEqual([
    [1, '', 0, 0],
  ]);
  type('on');
  expect(setText).toHaveBeenCalledTimes(1);
});

test('passing a limit taps and speaks, and "+n over" selects the excess in the current text', async () => {
  const tap = jest.spyOn(phoneServices.haptics, 'tap');
  await startNote('# Q (2 words)\none');
  type('# Q (2 words)\none two three');
  expect(tap).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Past the limit. +1 over',
  );

  fireEvent.press(screen.getByText('+1 over'));
  await waitFor(() =>
    expect(setText.mock.lastCall.slice(1)).toEqual([
      2,
      '# Q (2 words)\none two three',
      22,
      27,
    ]),
  );
});

test('a new font scale, which resets a native field, hands it the current text', async () => {
  await startNote('Not saved yet');
  resize({ fontScale: 1.5 });
  expect(field().props.text).toBe('Not saved yet');
});

test("the system's back saves", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startNote('Homeward');
  await act(async () => listen.mock.lastCall[1]());
  await waitFor(() => expect(screen.queryByLabelText('Note text')).toBeNull());
  expect(await screen.findByText('Homeward')).toBeOnTheScreen();
});

test('on a tablet, a keystroke renders neither the list nor the toolbar', async () => {
  const parts = [
    jest.spyOn(library, 'LibraryScreen'),
    jest.spyOn(toolbar, 'Toolbar'),
  ];
  const renders = () => parts.map(({ mock }) => mock.calls.length);
  resize({ width: 820, height: 1180 });
  await startNote('');
  const before = renders();
  expect(before).not.toContain(0);
  type('a');
  type('ab');
  expect(screen.getByTestId('count-charsWithSpaces')).toHaveTextContent('2');
  expect(renders()).toEqual(before);
});

test('on a small phone, the toolbar gives way to the keyboard and the counts stay', async () => {
  await useKeyboardState.withImplementation(
    (select) => select({ isVisible: true, height: 260 }),
    async () => {
      resize({ width: 320, height: 568 });
      await startNote('abc');
      expect(screen.getByTestId('count-charsWithSpaces')).toHaveTextContent(
        '3',
      );
      expect(
        screen.getByRole('button', { name: 'Hide keyboard' }),
      ).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Copy all' })).toBeNull();
    },
  );
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { phoneServices } from '@/device/expo/phoneServices';
import { makeNote } from '../support/makeNote';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { storeOnPhone } from '../support/storeOnPhone';

const DISK_FULL = new Error('database or disk is full (code 13 SQLITE_FULL)');

const expectRows = (count) =>
  waitFor(() =>
    expect(screen.queryAllByTestId('note-row')).toHaveLength(count),
  );
const swipe = (id, translationX, state = State.END) =>
  act(async () =>
    fireGestureHandler(getByGestureTestId(`swipe-${id}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state, translationX },
    ]),
  );

beforeEach(() =>
  storeOnPhone([
    makeNote('Launch post\nOur budget 👍🏽', {
      id: 'post',
      colorId: 'red',
      folderId: 'Social',
      tagIds: ['draft'],
    }),
    makeNote('지원 동기\nLG 자소서', {
      id: 'letter',
      target: { value: 10, unit: 'charsWithSpaces' },
    }),
  ]),
);

test('reads out all that a row shows, and searches by initials', async () => {
  await renderApp();
  expect(
    await screen.findByLabelText(
      /^Launch post, 23 characters, Red · Social · #draft, /,
    ),
  ).toBeVisible();
  expect(
    screen.getByLabelText(/^지원 동기, 11 characters, \+1 over, /),
  ).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Search notes'), 'ㅈㅅㅅ');
  await expectRows(1);
  expect(screen.getByTestId('search-match')).toHaveTextContent('자소서');

  fireEvent.changeText(screen.getByLabelText('Search notes'), 'x'.repeat(501));
  expect(
    screen.getByText('A search can be up to 500 characters long.'),
  ).toBeVisible();
});

test('a long press taps and opens the menu', async () => {
  const tap = jest.spyOn(phoneServices.haptics, 'tap');
  await renderApp();
  await expectRows(2);
  await act(async () => fireGestureHandler(getByGestureTestId('hold-post')));
  expect(tap).toHaveBeenCalledTimes(1);
  await pressButton('Duplicate');
  await expectRows(3);
});

test('only a long swipe that is let go deletes', async () => {
  await renderApp();
  await expectRows(2);
  await swipe('letter', -40);
  await swipe('letter', -200, State.CANCELLED);
  await swipe('post', -200);
  await screen.findByText('Note deleted');
  expect(screen.getByTestId('note-title')).toHaveTextContent('지원 동기');
});

test('tells of a full disk, and keeps offering an Undo that it blocked', async () => {
  await renderApp();
  await pressButton('Actions for Launch post');
  await pressButton('Delete');
  await screen.findByText('Note deleted');

  const writing = jest
    .spyOn(phoneServices.storage, 'setMany')
    .mockRejectedValue(DISK_FULL);
  await pressButton('Undo');
  await screen.findByText('The note could not be brought back');
  writing.mockRestore();
  await pressButton('Try again');
  await expectRows(2);
});

test('a failed load can be retried', async () => {
  const keysSpy = jest
    .spyOn(phoneServices.storage, 'keys')
    .mockRejectedValue(new Error('I/O error'));
  await renderApp();
  await screen.findByText('Only your latest notes could be opened');
  expect(screen.queryByText(/No notes yet/)).toBeNull();
  keysSpy.mockRestore();
  await pressButton('Try again');
  await expectRows(2);
  expect(screen.queryByText(/be opened/)).toBeNull();
});

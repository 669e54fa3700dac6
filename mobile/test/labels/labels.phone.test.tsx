import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { phoneServices } from '@/device/expo/phoneServices';
import { makeNote } from '../support/makeNote';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { storeOnPhone } from '../support/storeOnPhone';

const touch = (id, point) =>
  act(async () => fireGestureHandler(getByGestureTestId(id), [point]));

async function enter(name, text) {
  fireEvent.changeText(await screen.findByLabelText(name), text);
  await act(async () =>
    fireEvent(screen.getByLabelText(name), 'submitEditing'),
  );
}

beforeEach(async () => {
  await storeOnPhone([makeNote('Post', { folderId: 'Social' })]);
  await renderApp();
});

test('colours and tags a note from its menu', async () => {
  await pressButton('Actions for Post');
  await pressButton('Recolour');
  await pressButton('Custom');
  await touch('color-wheel', { x: 98, y: 196 });
  await touch('brightness-bar', { x: 124, y: 20 });
  await pressButton('Add colour');
  await screen.findByLabelText(/^Post, .*#008080/);

  await pressButton('Actions for Post');
  await pressButton('Edit tags');
  await enter('New tag', '#초안');
  await screen.findByLabelText('Remove #초안');
  await pressButton('Done');
  expect(await screen.findByText('#008080 · Social · #초안')).toBeVisible();
});

test('renames a preset in the palette', async () => {
  await pressButton('Settings');
  await pressButton(/^Palette,/);
  await pressButton(/^Red,/);
  await enter('Name (optional)', 'x'.repeat(31));
  await screen.findByText('Use 30 characters or fewer.');
  await enter('Name (optional)', 'Urgent');
  expect(
    await screen.findByLabelText('Urgent, 0 notes, #D14B3D'),
  ).toBeVisible();
});

test('says why a folder was not added, and keeps its name for another try', async () => {
  await pressButton('Settings');
  await pressButton(/^Folders,/);
  await enter('New folder', 'SOCIAL');
  await screen.findByText('That name is already in use.');

  const writing = jest
    .spyOn(phoneServices.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await enter('New folder', 'School');
  await screen.findByText(/run out of storage/);
  writing.mockRestore();
  await pressButton('Add');
  expect(await screen.findByLabelText('School, 0 notes')).toBeVisible();
});

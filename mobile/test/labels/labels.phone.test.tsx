import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { phoneServices } from '@/device/expo/phoneServices';
import { makeNote } from '../support/makeNote';
import { renderApp } from '../support/renderApp';
import { storeOnPhone } from '../support/storeOnPhone';

const press = async (name) =>
  fireEvent.press(await screen.findByLabelText(name));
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
  await press('Actions for Post');
  await press('Recolour');
  await press('Custom');
  await touch('color-wheel', { x: 98, y: 196 });
  await touch('brightness-bar', { x: 124, y: 20 });
  await press('Add colour');
  await screen.findByLabelText(/^Post, .*#008080/);

  await press('Actions for Post');
  await press('Edit tags');
  await enter('New tag', '#초안');
  await screen.findByLabelText('Remove #초안');
  await press('Done');
  expect(await screen.findByText('#008080 · Social · #초안')).toBeVisible();
});

test('renames a preset in the palette', async () => {
  await press('Settings');
  await press(/^Palette,/);
  await press(/^Red,/);
  await enter('Name (optional)', 'x'.repeat(31));
  await screen.findByText('Use 30 characters or fewer.');
  await enter('Name (optional)', 'Urgent');
  expect(
    await screen.findByLabelText('Urgent, 0 notes, #D14B3D'),
  ).toBeVisible();
});

test('says why a folder was not added, and keeps its name for another try', async () => {
  await press('Settings');
  await press(/^Folders,/);
  await enter('New folder', 'SOCIAL');
  await screen.findByText('That name is already in use.');

  const writing = jest
    .spyOn(phoneServices.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await enter('New folder', 'School');
  await screen.findByText(/run out of storage/);
  writing.mockRestore();
  await press('Add');
  expect(await screen.findByLabelText('School, 0 notes')).toBeVisible();
});

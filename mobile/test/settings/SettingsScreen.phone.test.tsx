import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

const press = async (name) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('a changed setting is there after a restart', async () => {
  const app = await renderApp();
  await press('Settings');
  await press('Increase Font size');
  await press('Auto-save, Every 10 s');
  fireEvent(screen.getAllByLabelText('Auto-save').at(-1), 'valueChange', 30, 2);
  await press('Done');
  app.unmount();

  await renderApp();
  await press('Settings');
  expect(screen.getByText('18 pt')).toBeOnTheScreen();
  expect(screen.getByText('Every 30 s')).toBeOnTheScreen();
});

test('a setting that cannot be stored is taken back, with the reason', async () => {
  await renderApp();
  await press('Settings');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await press('Increase Font size');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('17 pt')).toBeOnTheScreen();
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('a changed setting is there after a restart', async () => {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton('Increase Font size');
  await pressButton('Auto-save, Every 10 s');
  fireEvent(screen.getAllByLabelText('Auto-save').at(-1), 'valueChange', 30, 2);
  await pressButton('Done');
  app.unmount();

  await renderApp();
  await pressButton('Settings');
  expect(screen.getByText('18 pt')).toBeOnTheScreen();
  expect(screen.getByText('Every 30 s')).toBeOnTheScreen();
});

test('a setting that cannot be stored is taken back, with the reason', async () => {
  await renderApp();
  await pressButton('Settings');
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Increase Font size');
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('17 pt')).toBeOnTheScreen();
});

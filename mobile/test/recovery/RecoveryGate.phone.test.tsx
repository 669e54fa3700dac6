import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { phoneServices } from '@/device/expo/phoneServices';
import { App } from '../../App';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

function waitForSafetyCopy() {
  return waitFor(async () => {
    const fileNames = await phoneServices.privateFiles.list();
    expect(fileNames).toContainEqual(expect.stringMatching(/^copy/));
  });
}

test('a note is recovered after AsyncStorage is cleared', async () => {
  const { unmount } = await renderApp();
  await pressButton('New note');
  await fillField('Note text', 'My diary');
  await pressButton('Back');
  await waitForSafetyCopy();
  unmount();
  await AsyncStorage.clear();

  render(<App services={phoneServices} />);
  await screen.findByRole('button', { name: 'Bring back', disabled: false });
  await pressButton('Bring back');

  expect(await screen.findByTestId('note-title')).toHaveTextContent('My diary');
});

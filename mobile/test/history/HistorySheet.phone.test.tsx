import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

test('restoring a version recovers an overwritten body', async () => {
  await renderApp();
  await pressButton('New note');
  await fillField('Note text', 'We left before sunrise');
  await fillField('Note text', 'x');
  await pressButton('Back');

  await pressButton(/^x, 1 character/);
  await pressButton('More');
  await pressButton(/^Version history/);
  await pressButton(/Before a large removal, 22 chars/);
  await screen.findByLabelText(/Only in this version: We left before sunrise/);
  await pressButton('Restore');
  await pressButton('Back');

  expect(await screen.findByTestId('note-title')).toHaveTextContent(
    'We left before sunrise',
  );
});

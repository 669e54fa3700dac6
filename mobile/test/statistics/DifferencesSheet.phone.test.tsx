import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

function expectUtf16Count(expectedCount) {
  return waitFor(() =>
    expect(screen.getByTestId('rule-utf16')).toHaveTextContent(expectedCount),
  );
}

beforeEach(async () => {
  await renderApp();
  await pressButton('New note');
  await fillField('Note text', 'a   b');
  await pressButton('Statistics');
  await pressButton(/^Why does a site count differently/);
  await pressButton('Clean up: Doubled spaces');
});

test('the clean-up collapses repeated spaces', async () => {
  await expectUtf16Count('3');
});

test('Undo reverts the clean-up', async () => {
  await pressButton('Undo');

  await expectUtf16Count('5');
});

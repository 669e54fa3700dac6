import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton, pressRadio } from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('New note');
  await fillField('Note text', '성실함.\n우수함.');
  await pressButton('Target');
  await pressButton(/^Presets/);
  await pressRadio(/^NEIS school record/);
});

test('the NEIS preset counts UTF-8 bytes', async () => {
  await pressButton('Set target');

  expect(await screen.findByTestId('target-count')).toHaveTextContent(
    '21 / 1,500',
  );
});

test("a preset's line break cost can be overridden", async () => {
  await pressRadio('2');
  await pressButton('Set target');

  expect(await screen.findByTestId('target-count')).toHaveTextContent(
    '22 / 1,500',
  );
});

test('a maximum of 0 is rejected', async () => {
  await fillField('Maximum', '0');
  await pressButton('Set target');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter a whole number from 1 to 100,000.',
  );
});

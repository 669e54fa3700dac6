import { fireEventAsync, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('New note');
  await fillField('Note text', '# Essay (2-5 words)\n\none two three\n');
  await fireEventAsync.press(await screen.findByTestId('section-bar'));
});

test('Copy excludes the heading and the surrounding blank lines', async () => {
  const clipboardSpy = jest
    .spyOn(Clipboard, 'setStringAsync')
    .mockResolvedValue(true);

  await pressButton('Copy the answer to Essay');

  expect(clipboardSpy).toHaveBeenCalledWith('one two three');
});

test('a new question defaults to the previous limit', async () => {
  await pressButton('Add question');
  await pressButton('Add');

  expect(await screen.findByTestId('section-count')).toHaveTextContent(
    '0 / 2–5',
  );
});

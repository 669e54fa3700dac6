import { screen } from '@testing-library/react-native';
import { phoneServices } from '@/device/expo/phoneServices';
import { makeNote } from '../support/makeNote';
import { renderApp } from '../support/renderApp';
import { storeOnPhone } from '../support/storeOnPhone';
import { pressButton } from '../support/userActions';

const originalNote = makeNote('Meet at noon');
const conflictCopy = makeNote('Meet at dawn', { conflictOf: originalNote.id });

async function openComparison(storedNotes) {
  await storeOnPhone(storedNotes);
  await renderApp();
  await pressButton(/^Meet at dawn/);
  await pressButton('Compare with original');
}

test('a resolution that fails on a full disk can be retried', async () => {
  await openComparison([originalNote, conflictCopy]);
  const setManySpy = jest
    .spyOn(phoneServices.storage, 'setMany')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  await pressButton('Keep copy');
  await screen.findByText(/run out of storage/);

  setManySpy.mockRestore();
  await pressButton('Keep copy');

  expect(await screen.findByTestId('note-title')).toHaveTextContent(
    'Meet at dawn',
  );
});

test('a copy without an original can become an ordinary note', async () => {
  await openComparison([conflictCopy]);
  await pressButton('Keep as a note');
  await pressButton('Back');

  expect(await screen.findByTestId('note-title')).toHaveTextContent(
    'Meet at dawn',
  );
});

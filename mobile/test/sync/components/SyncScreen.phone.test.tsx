import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getItemAsync } from 'expo-secure-store';
import { AppState } from 'react-native';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const SERVER = 'https://sync.example';
const answers = {
  '/auth/login': {
    accessToken: 'access',
    refreshToken: 'refresh',
    accountId: 'account',
    accountLabel: '김작가',
    epoch: 'epoch',
  },
  '/notes?since=0': {
    notes: [],
    folders: [],
    tags: [],
    palette: [],
    cursor: '0',
    hasMore: false,
  },
  '/auth/logout': { ok: true },
};

test('signs in, syncs on return to the foreground, and disconnects', async () => {
  const paths = [];
  axios.defaults.adapter = async ({ url }) => {
    paths.push(url.replace(SERVER, ''));
    return { status: 200, data: answers[paths.at(-1)] };
  };
  await renderApp();
  await pressButton('Settings');
  await pressButton('Storage location, Device only');
  await pressButton('Connect cloud drive');
  expect(screen.getByLabelText('Password').props.secureTextEntry).toBe(true);
  fireEvent.changeText(screen.getByLabelText('Username'), '김작가');
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.changeText(
    screen.getByLabelText('Server address'),
    'Sync.Example/',
  );
  expect(paths).toEqual([]);

  await pressButton('Sign in');
  await screen.findByText(/Last synced/);
  expect(paths).toEqual(['/auth/login', '/notes?since=0']);
  expect(await getItemAsync('inktally.signIn')).toContain('refresh');

  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });
  await waitFor(() => expect(paths).toHaveLength(3));

  await pressButton('Disconnect');
  await screen.findByText('Disconnect your cloud drive?');
  await pressButton('Disconnect');
  await screen.findByText('Connect cloud drive');
  expect(paths.at(-1)).toBe('/auth/logout');
  expect(await getItemAsync('inktally.signIn')).toBeNull();
});

import { render, screen } from '@testing-library/react-native';
import { useQuestions } from '@/components/dialog/ask';
import { useSnacks } from '@/components/snackbar/showSnackbar';
import { phoneServices } from '@/device/expo/phoneServices';
import { App } from '../../App';

/** Starts the app with the phone entry's services. Unmount and call again to restart it. */
export async function renderApp() {
  useSnacks.setState([], true);
  useQuestions.setState([], true);
  const app = render(<App services={phoneServices} />);
  await screen.findByRole('heading', { name: 'Inktally' });
  return app;
}

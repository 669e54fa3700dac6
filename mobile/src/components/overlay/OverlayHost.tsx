import type { ReactNode } from 'react';
import { Dialog } from '../dialog/Dialog';
import { SnackbarStack } from '../snackbar/SnackbarStack';
import { LayerStack } from './LayerStack';

/** The screens, then the sheets and dialogs over them, then the snackbars. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <LayerStack>{children}</LayerStack>
      <Dialog />
      <SnackbarStack />
    </>
  );
}

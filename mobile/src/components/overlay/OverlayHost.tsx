import type { ReactNode } from 'react';
import { Dialog } from '../dialog/Dialog';
import { SnackbarStack } from '../snackbar/SnackbarStack';
import { Coverable } from './Coverable';
import { useLayers } from './layers';

/** The screens, then the sheets and dialogs over them, then the snackbars. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const layers = useLayers();
  return (
    <>
      <Coverable covered={layers.length > 0}>{children}</Coverable>
      {layers.map(({ id, content }, index) => (
        <Coverable key={id} covered={index < layers.length - 1}>
          {content}
        </Coverable>
      ))}
      <Dialog />
      <SnackbarStack />
    </>
  );
}

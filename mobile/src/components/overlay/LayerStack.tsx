import type { ReactNode } from 'react';
import { Coverable } from './Coverable';
import { useLayers } from './layers';

/** Renders each time an overlay does, so it must not create one itself. */
export function LayerStack({ children }: { children: ReactNode }): ReactNode {
  const layers = useLayers();
  return (
    <>
      <Coverable covered={layers.length > 0}>{children}</Coverable>
      {layers.map(({ id, content }, index) => (
        <Coverable key={id} covered={index < layers.length - 1}>
          {content}
        </Coverable>
      ))}
    </>
  );
}

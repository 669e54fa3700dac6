import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Layer {
  id: string;
  content: ReactNode;
}

/** The open sheets and dialogs, lowest first. */
export const useLayers = create<readonly Layer[]>(() => []);

export function putLayer(layer: Layer): void {
  useLayers.setState(
    (layers) =>
      layers.some(({ id }) => id === layer.id)
        ? layers.map((old) => (old.id === layer.id ? layer : old))
        : [...layers, layer],
    true,
  );
}

export function dropLayer(id: string): void {
  useLayers.setState(
    (layers) => layers.filter((layer) => layer.id !== id),
    true,
  );
}

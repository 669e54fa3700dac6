import type { HsvColor } from 'colord';
import type { Point } from '../types';

/** Hue runs clockwise from red at the top, and saturation outwards from the centre. */
export type Shade = Pick<HsvColor, 'h' | 's'>;

const DEGREES = 180 / Math.PI;

export function pointOfShade({ h, s }: Shade): Point {
  const radius = s / 200;
  return {
    x: 0.5 + radius * Math.sin(h / DEGREES),
    y: 0.5 - radius * Math.cos(h / DEGREES),
  };
}

/** A point beyond the rim gives the shade on the rim. */
export function shadeAtPoint({ x, y }: Point): Shade {
  return {
    h: (Math.atan2(x - 0.5, 0.5 - y) * DEGREES + 360) % 360,
    s: Math.min(100, Math.hypot(x - 0.5, y - 0.5) * 200),
  };
}

import type { PaletteColor } from '@inktally/contract';

const PRESETS = [
  ['red', '#D14B3D'],
  ['orange', '#D9772B'],
  ['yellow', '#D4A72C'],
  ['green', '#4F9153'],
  ['teal', '#2F8F8A'],
  ['blue', '#427FC4'],
  ['purple', '#8A6BC2'],
  ['grey', '#8A8275'],
] as const;

/** A preset's id is the same on every device, and is the key of its name. */
export type PresetId = (typeof PRESETS)[number][0];

export const PRESET_COLORS: readonly PaletteColor[] = PRESETS.map(
  ([id, hex], order) => ({
    id,
    hex,
    label: '',
    isDefault: true,
    order,
    updatedAt: 0,
  }),
);

export function isPresetId(id: string): id is PresetId {
  return PRESETS.some(([presetId]) => presetId === id);
}

/** The writer's label, or else a preset's translated name or a custom hex. */
export function colorName(
  color: PaletteColor,
  translate: (id: PresetId) => string,
): string {
  return (
    color.label || (isPresetId(color.id) ? translate(color.id) : color.hex)
  );
}

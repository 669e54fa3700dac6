import { succeeds } from '@/notes/domain/errors';
import type { NotesStore, Progress, RestoreMode } from '@/notes/types';
import type { PreferencesStore } from '@/preferences/domain/openPreferences';
import type { Backup, Restoration } from '../types';
import { settingsSchema, type BackupSettings } from './backupSchema';

/** The current values of the settings that `wanted` would change. */
function overwrittenBy(
  wanted: BackupSettings,
  current: BackupSettings,
): BackupSettings {
  return Object.fromEntries(
    settingsSchema
      .keyof()
      .options.filter(
        (name) => name in wanted && wanted[name] !== current[name],
      )
      .map((name) => [name, current[name]]),
  );
}

/** Restores a checked backup. Only Replace all takes its settings. */
export async function applyBackup(
  { notes, preferences }: { notes: NotesStore; preferences: PreferencesStore },
  backup: Backup,
  mode: RestoreMode,
  onProgress?: Progress,
): Promise<Restoration> {
  const receipt = await notes.restore(backup, mode, onProgress);
  const before = overwrittenBy(backup.settings, preferences.state.getState());
  if (mode === 'merge' || Object.keys(before).length === 0) {
    return { ...receipt, settings: 'kept' };
  }
  if (!(await succeeds(() => preferences.change(backup.settings)))) {
    return { ...receipt, settings: 'failed' };
  }
  return {
    ...receipt,
    settings: 'restored',
    async undo(onUndoProgress) {
      await receipt.undo(onUndoProgress);
      await preferences.change(before);
    },
  };
}

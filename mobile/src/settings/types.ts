/** The screens that Settings leads on to. */
export type SettingsPage = 'Palette' | 'Folders' | 'Tags' | 'Sync' | 'Backup';

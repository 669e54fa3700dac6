import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './types';

export const linking: LinkingOptions<Routes> = {
  prefixes: ['inktally://'],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Editor: 'notes/:noteId',
      Settings: 'settings',
      Palette: 'settings/palette',
      Folders: 'settings/folders',
      Tags: 'settings/tags',
      Sync: 'settings/sync',
      Backup: 'settings/backup',
    },
  },
};

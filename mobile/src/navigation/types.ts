import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  /** An id that no note has yet starts a new one, in `folderId`. */
  Editor: { noteId: string; folderId?: string };
  Settings: undefined;
  Palette: undefined;
  Folders: undefined;
  Tags: undefined;
  Sync: undefined;
  Backup: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

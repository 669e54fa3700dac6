import { backup } from './en/backup';
import { common } from './en/common';
import { conflicts } from './en/conflicts';
import { editor } from './en/editor';
import { history } from './en/history';
import { labels } from './en/labels';
import { library } from './en/library';
import { lock } from './en/lock';
import { notes } from './en/notes';
import { recovery } from './en/recovery';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { statistics } from './en/statistics';
import { sync } from './en/sync';
import { targets } from './en/targets';

export const en = {
  backup,
  common,
  conflicts,
  editor,
  history,
  labels,
  library,
  lock,
  notes,
  recovery,
  settings,
  sharing,
  statistics,
  sync,
  targets,
};

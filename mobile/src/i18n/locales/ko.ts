import { backup } from './ko/backup';
import { common } from './ko/common';
import { conflicts } from './ko/conflicts';
import { editor } from './ko/editor';
import { history } from './ko/history';
import { labels } from './ko/labels';
import { library } from './ko/library';
import { lock } from './ko/lock';
import { notes } from './ko/notes';
import { recovery } from './ko/recovery';
import { settings } from './ko/settings';
import { sharing } from './ko/sharing';
import { statistics } from './ko/statistics';
import { sync } from './ko/sync';
import { targets } from './ko/targets';

export const ko = {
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

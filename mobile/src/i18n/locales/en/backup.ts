export const backup = {
  title: 'Backup and restore',
  onDevice_one: '{{count, number}} note on this device',
  onDevice_other: '{{count, number}} notes on this device',
  group: 'Backup',
  groupHint:
    'A backup is not encrypted: anyone who has the file can read your notes. Keep one somewhere other than this device.',

  create: 'Create backup',
  createHint: 'Notes, folders, tags, colours and settings',
  creating: 'Creating the backup…',
  ready: 'Your backup is ready',
  createFailed: 'The backup could not be created',
  tooMuch:
    'Your notes come to more than the {{limit}} MB that a backup holds. Export them as a zip instead.',

  restore: 'Restore',
  restoreHint: 'Choose a backup and see what it holds',
  checking: 'Checking the backup…',
  unread: 'The file could not be opened',
  unreadHint: 'If it is in a cloud drive, download it first and try again.',
  invalid: 'Not a valid backup',
  untouched: 'Nothing on this device was changed.',
  faults: {
    tooLarge: 'The file is larger than the {{limit}} MB that a backup can be.',
    empty: 'The file is empty.',
    notUtf8: 'The file is not UTF-8 text. A backup is a .json file in UTF-8.',
    notJson:
      'The file is not JSON. Choose a .json file made by “Create backup”.',
    broken:
      'The file is cut off or damaged: its JSON cannot be read to the end. If it was edited by hand, check its commas and quotation marks.',
    foreign:
      'The file is JSON, but not a backup of notes. It may be another app’s.',
    newer:
      'A newer Inktally made this backup (format version {{version}}). Update the app to restore it.',
    missingField: '{{place}} has no “{{field}}”.',
    wrongField: '{{place}} has a wrong value for “{{field}}”.',
    wrongItem: '{{place}} is not in the right form.',
    tooLong: '{{place}} is longer than {{limit, number}} characters.',
    repeatedId: '{{place}} has the same “id” as an earlier one.',
  },
  places: {
    file: 'The file',
    notes: 'Note {{number, number}}',
    folders: 'Folder {{number, number}}',
    tags: 'Tag {{number, number}}',
    palette: 'Colour {{number, number}}',
  },

  preview: 'Restore this backup?',
  notes_one: '{{count, number}} note',
  notes_other: '{{count, number}} notes',
  folders_one: '{{count, number}} folder',
  folders_other: '{{count, number}} folders',
  tags_one: '{{count, number}} tag',
  tags_other: '{{count, number}} tags',
  made: 'Made {{time}}',
  merge: 'Merge',
  mergeHint:
    'Adds the backup to your notes and deletes nothing. Where both have a note, the newer text stays in it.',
  replace: 'Replace all',
  replaceHint:
    'Makes your notes, folders, tags, colours and settings just as they are in the backup.',
  confirm: 'Replace all notes?',
  confirmHint:
    'The {{here}} on this device will give way to the backup’s {{there}}. You can undo this until you leave this screen.',
  confirmSynced:
    'Cloud sync is connected, so this reaches every device on your account.',

  restoring: 'Restoring…',
  restored: 'Backup restored',
  changes: {
    added: '{{notes}} added',
    updated: '{{notes}} updated',
    removed: '{{notes}} removed',
    copied: '{{notes}} with a conflict copy of the older text',
    unchanged: '{{notes}} unchanged',
    restored: 'Settings restored',
    failed: 'The backup’s settings could not be saved',
    none: 'No note changed',
  },
  undoHint: 'You can undo this until you leave this screen.',
  undo: 'Undo restore',
  undoing: 'Undoing the restore…',
  undone: 'Restore undone',
  restoreFailed: 'The backup could not be restored',
  undoFailed: 'The restore could not be undone',
  nothingLost: 'No note was lost.',
};

export const recovery = {
  title: 'Bring back your notes?',
  lostNotes_one:
    'A note is missing from this device’s storage. The safety copy still has it, with its colour, folder and tags.',
  lostNotes_other:
    '{{count, number}} notes are missing from this device’s storage. The safety copy still has them, with their colours, folders and tags.',
  lostLabels_one:
    'A folder, tag or colour could not be read from this device’s storage. The safety copy still has it.',
  lostLabels_other:
    '{{count, number}} folders, tags or colours could not be read from this device’s storage. The safety copy still has them.',
  andMore: 'and {{count, number}} more',
  unreadable_one: 'One file of the safety copy could not be read.',
  unreadable_other:
    '{{count, number}} files of the safety copy could not be read.',
  bringBack: 'Bring back',
  working: 'Bringing back your notes',
  done: 'Your notes are back',
  failed:
    'Not everything could be brought back. The rest is still in the safety copy. {{cause}}',
  notNow: 'Not now',
  putOff: 'You can still bring them back from Settings.',
  giveUp: 'Delete for good',
  giveUpTitle: 'Delete what is missing?',
  giveUpWarning:
    'The safety copy may be the only one left. This cannot be undone. The notes in your list are not affected.',
  row: 'Bring back missing notes',
  rowDetail: 'They are waiting in the safety copy',
  behind: 'The safety copy is out of date',
};

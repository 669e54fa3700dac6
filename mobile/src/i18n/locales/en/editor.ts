export const editor = {
  note: 'Note',
  newNote: 'New note',
  noteText: 'Note text',
  placeholder:
    'Type or paste your text.\n\nAnswering several questions? Start each with a line like\n# Why us? (250 words)',
  loading: 'Opening the note…',
  deleted: {
    title: 'This note was deleted',
    hint: 'Go back to choose another, or start a new one.',
  },
  unreadable: {
    title: 'This note could not be opened',
    hint: 'It has been left as it is. A backup or cloud sync can bring it back.',
  },
  counts: {
    charsWithSpaces: 'With spaces',
    charsNoSpaces: 'No spaces',
    words: 'Words',
    lines: 'Lines',
  },
  selected: 'Selected: {{amounts}}',
  limit:
    'A note holds up to {{n, number}} characters. What did not fit was left out.',
  crossed: {
    minimum: 'Long enough. {{status}}',
    near: 'Near the limit. {{status}}',
    over: 'Past the limit. {{status}}',
    fits: 'Back within the limit. {{status}}',
  },
  status: { saved: 'Saved', unsaved: 'Unsaved', saving: 'Saving…' },
  askToSave: 'Save your changes?',
  askToSaveHint: 'Discarded changes cannot be brought back.',
  discard: 'Discard',
  notSaved: 'This note could not be saved',
  deletedElsewhere:
    'This note was deleted on another device. Saving brings it back with your changes.',
  changedElsewhere:
    'This note changed elsewhere while you were writing. That text is kept as a conflict copy.',
  compare: 'Compare',
  undo: 'Undo typing',
  redo: 'Redo typing',
  more: 'More',
  questionsHint: 'Count each answer against its own limit',
  historyHint: 'Look back, and restore earlier text',
  tools: {
    color: 'Colour',
    folder: 'Folder',
    tags: 'Tags',
    target: 'Target',
    statistics: 'Statistics',
    export: 'Export and share',
    copy: 'Copy all',
    hideKeyboard: 'Hide keyboard',
  },
};

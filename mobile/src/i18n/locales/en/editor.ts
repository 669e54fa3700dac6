export const editor = {
  noteText: 'Note text',
  placeholder: 'Type or paste your text',
  newNote: 'New note',
  counts: {
    charsWithSpaces: 'With spaces',
    charsNoSpaces: 'No spaces',
    words: 'Words',
    lines: 'Lines',
  },
};

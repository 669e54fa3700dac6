export const library = {
  tagline: 'Character counter memo',
  newNote: 'New note',
  empty: 'No notes yet — tap + to start writing.',
  emptyHint: 'Characters, words and lines are counted as you type.',
};

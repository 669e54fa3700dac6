export const conflicts = {
  compare: 'Compare with original',
  notice:
    'This is a conflict copy: the note was changed in two places, and both texts were kept.',
  title: 'Resolve conflict',
  intro:
    'This note was changed in two places. Choose the text to keep, or keep both as separate notes.',
  original: 'Original',
  copy: 'Conflict copy',
  onlyInOriginal: 'Only in the original',
  onlyInCopy: 'Only in the copy',
  same: 'The two texts are now the same.',
  originalGone:
    'The original is no longer on this device, so there is nothing to compare this copy with.',
  settled: 'This conflict has already been resolved.',
  wait: 'One moment…',
  keepAsNote: 'Keep as a note',
  keep: { original: 'Keep original', copy: 'Keep copy', both: 'Keep both' },
  kept: {
    original: 'Kept the original and deleted the copy',
    copy: 'The note now has the copy’s text',
    both: 'The copy is now a note of its own',
  },
  failed: 'The conflict was not resolved',
  undoFailed: 'That could not be undone. {{cause}}',
  tooLate: 'The copy is already deleted.',
};

export const notes = {
  untitled: 'Untitled',
  conflictCopy: '(conflict copy)',
  noFolder: 'No folder',
  failure: {
    diskFull:
      'This device has run out of storage. Free some space, then try again.',
    other: 'This device’s storage did not respond. Try again.',
  },
  colors: {
    red: 'Red',
    orange: 'Orange',
    yellow: 'Yellow',
    green: 'Green',
    teal: 'Teal',
    blue: 'Blue',
    purple: 'Purple',
    grey: 'Grey',
  },
};

/** A backup with the published data model's fields alone, as someone might type it. */
export function typedBackup() {
  const note = (id, body, labels) => ({
    id,
    body,
    colorId: null,
    folderId: null,
    tagIds: [],
    target: null,
    createdAt: 1700000000000,
    updatedAt: 1700000100000,
    deletedAt: null,
    syncState: 'synced',
    remoteRevision: '41',
    contentHash: 'not checked',
    ...labels,
  });
  return {
    format: 'notes-backup',
    version: 1,
    exportedAt: 1700000200000,
    settings: {
      countMode: 'noSpaces',
      theme: 'dark',
      fontSize: 20,
      lineSpacing: 1.4,
      autoSaveSec: 30,
      storage: 'cloud',
      lastSyncAt: 1700000150000,
      cloudAccountLabel: 'writer',
    },
    folders: [{ id: 'f1', name: 'Work', createdAt: 1700000000000 }],
    tags: [{ id: 't1', name: '마감' }],
    palette: [
      { id: 'c1', hex: '#12AB34', label: 'Moss', isDefault: false, order: 8 },
    ],
    notes: [
      note('n1', 'Trip plan\r\n제주 🍊', {
        colorId: 'c1',
        folderId: 'f1',
        tagIds: ['t1'],
        target: { value: 500, unit: 'charsNoSpaces' },
      }),
      note('n2', '지원 동기'),
      note('n3', 'Thrown away', { deletedAt: 1700000110000 }),
    ],
  };
}

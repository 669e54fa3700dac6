import { expect, test, vi } from 'vitest';
import { failureOf } from '@/sync/domain/status';
import { createMemoryStorage } from '../../support/memoryStorage';
import { openTestStore } from '../../support/testStore';

test('a failed key listing while removing all notes maps to a storage failure', async () => {
  const storage = createMemoryStorage();
  // Keys are listed only if an unreadable record exists.
  await storage.setMany([['notes:notes:0:truncated', '{"ver']]);
  const { store } = await openTestStore({ storage });
  vi.spyOn(storage, 'keys').mockRejectedValue(new Error('I/O error'));

  const failureCode = await store.replica.clear().catch(failureOf);

  expect(failureCode).toBe('storage');
});

import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/api/startServer';
import { readConfig } from '../../src/core/config';
import { deviceOf, plainNote, register } from '../support/calls';
import { createScratchDatabase } from '../support/scratchDatabase';

test('copies that start together on an empty database serve one state', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const config = readConfig({
    DATABASE_URL: database.url,
    PORT: '0',
    LOG_LEVEL: 'silent',
  });
  const copies = await Promise.all([1, 2, 3, 4].map(() => startServer(config)));
  for (const copy of copies) onTestFinished(copy.stop);

  const me = await register(copies[0]);
  await me.call('PUT /notes/a', plainNote('a', 'shared'));
  for (const copy of copies) {
    const { body } = await deviceOf(copy, me).call('GET /notes', undefined, {
      'x-sync-epoch': me.epoch,
    });
    expect(body.notes).toMatchObject([{ body: 'shared' }]);
  }
});

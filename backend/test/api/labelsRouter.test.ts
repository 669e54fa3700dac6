import { describe, expect, test } from 'vitest';
import { register, serverForSuite } from '../support/calls';

const server = serverForSuite();

describe.each([
  ['folders', (name) => ({ name, createdAt: 1 })],
  ['tags', (name) => ({ name })],
  [
    'palette',
    (label) => ({ label, hex: '#12AB34', isDefault: false, order: 8 }),
  ],
])('%s', (collection, named) => {
  const label = (name, updatedAt) => ({ id: 'a', updatedAt, ...named(name) });
  const put = async (me, record) =>
    (await me.call(`PUT /${collection}/a`, record)).body.record;
  const pulled = async (me) => (await me.call('GET /notes')).body[collection];

  test('the newer wins, and a tie keeps the stored one', async () => {
    const me = await register(server);
    expect(await put(me, label('first', 5))).toEqual(label('first', 5));
    expect(await put(me, label('older', 4))).toEqual(label('first', 5));
    expect(await put(me, label('tied', 5))).toEqual(label('first', 5));
    expect(await put(me, label('새\u0000', 6))).toEqual(label('새\u0000', 6));
    expect(await pulled(me)).toEqual([label('새\u0000', 6)]);
  });

  test('a deletion travels without its name, and yields to a later edit', async () => {
    const me = await register(server);
    await put(me, label('first', 5));
    await me.call(`DELETE /${collection}/a?updatedAt=6`);
    expect(await pulled(me)).toEqual([
      { id: 'a', updatedAt: 6, deleted: true, aliasOf: null },
    ]);
    await put(me, label('back', 7));
    expect(await pulled(me)).toEqual([label('back', 7)]);
  });

  test('a merge travels as an alias', async () => {
    const me = await register(server);
    const alias = { id: 'a', updatedAt: 6, deleted: true, aliasOf: 'b' };
    await put(me, { ...label('merged', 6), ...alias });
    expect(await pulled(me)).toEqual([alias]);
  });
});

import { findPreset, PRESETS } from '@/counting/domain/presets';
import { retally, tallyText } from '@/counting/domain/tally';
import {
  targetSchema,
  targetUnitSchema,
  type Target,
} from '@inktally/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editedTexts, SEEDED } from './arbitraries';

test.each<[Omit<Target, 'unit'>, number, string, number]>([
  [{ value: 10 }, 8, 'within', 2],
  [{ value: 10 }, 9, 'near', 1],
  [{ value: 10 }, 10, 'near', 0],
  [{ value: 10 }, 11, 'over', 1],
  [{ value: 10, atLeast: true }, 9, 'short', 1],
  [{ value: 10, atLeast: true }, 10, 'within', 0],
  [{ value: 10, atLeast: true }, 50, 'within', 0],
  [{ min: 50, value: 100 }, 49, 'short', 1],
  [{ min: 50, value: 100 }, 50, 'within', 50],
  [{ min: 95, value: 100 }, 92, 'short', 3],
  [{ min: 95, value: 100 }, 95, 'near', 5],
])('against %j, %i is %s by %i', (limit, count, status, distance) => {
  const { progress } = tallyText('가'.repeat(count), {
    ...limit,
    unit: 'charsNoSpaces',
  });
  expect(progress).toMatchObject({ count, status, distance });
});

test('one SMS turns amber only when it is nearly full', () => {
  const status = (length: number) =>
    tallyText('a'.repeat(length), findPreset('sms')!.target).progress?.status;
  expect([10, 143, 144, 160, 161].map(status)).toEqual([
    'within',
    'within',
    'near',
    'near',
    'over',
  ]);
});

test('an SMS target tells the units used and the room', () => {
  const { progress } = tallyText('안녕', { value: 2, unit: 'smsParts' });
  expect(progress?.sms).toEqual({ units: 2, room: 134 });
});

test('a target on the total counts the answers, or the whole text while there are none', () => {
  const { target } = findPreset('ucas')!;
  expect(
    tallyText('Notes\n# A (9 words)\none two\n\n# B\nsix', target).progress
      ?.count,
  ).toBe(10);
  expect(tallyText('Notes', target).progress?.count).toBe(5);
});

test.each(PRESETS)(
  'the preset $id survives the schema that backup and sync use',
  ({ id, target }) => {
    expect(targetSchema.parse(target)).toEqual({ ...target, presetId: id });
  },
);

const targetIn = (units: Target['unit'][]) =>
  fc.record({
    value: fc.constant(60),
    unit: fc.constantFrom(...units),
    breakCost: fc.constantFrom(undefined, 0, 1, 2),
    scope: fc.constantFrom(undefined, 'sections'),
  });

test.each(targetUnitSchema.options)(
  'after any edits, the tally in %s equals a fresh one',
  (unit) => {
    fc.assert(
      fc.property(
        editedTexts,
        targetIn([unit]),
        ([first, ...texts], target) => {
          let tally = tallyText(first, target);
          for (const text of texts) {
            tally = retally(tally, text);
            expect({ ...tally, edit: null }).toEqual(tallyText(text, target));
          }
        },
      ),
      { ...SEEDED, numRuns: 300 },
    );
  },
);

test('the tally follows a change of target or count mode', () => {
  const setting = fc.tuple(
    fc.option(targetIn(targetUnitSchema.options)),
    fc.constantFrom('charsWithSpaces', 'charsNoSpaces'),
  );
  fc.assert(
    fc.property(editedTexts, fc.infiniteStream(setting), (texts, settings) => {
      let tally = tallyText(texts[0], null);
      for (const text of texts) {
        const [target, defaultUnit] = settings.next().value;
        tally = retally(tally, text, target, defaultUnit);
        expect({ ...tally, edit: null }).toEqual(
          tallyText(text, target, defaultUnit),
        );
      }
    }),
    { ...SEEDED, numRuns: 500 },
  );
});

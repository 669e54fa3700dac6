/** Runs inside the Hermes VM, and prints the results as JSON. */
import { cleanUp } from '@/counting/domain/cleanUps';
import { countText } from '@/counting/domain/countText';
import { parseHeading } from '@/counting/domain/heading';
import { measure } from '@/counting/domain/measure';
import { PRESETS } from '@/counting/domain/presets';
import { retally, tallyText } from '@/counting/domain/tally';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { makeText, seededRandom, TEXT_KINDS } from '../../bench/support/texts';
import {
  COUNT_CASES,
  DESTINATION_CASES,
  HEADING_CASES,
} from '../../mobile/test/support/cases';
import { naiveCounts } from '../../mobile/test/support/naiveCounts';
import { runSuite } from './report';

declare function print(line: string): void;

const random = seededRandom(1);
const insertions = [
  ...COUNT_CASES.map(({ text }) => text),
  ...DESTINATION_CASES.map(({ text }) => text),
  ...HEADING_CASES.map(({ line }) => `\n${line}\n`),
];

const results = [
  runSuite(
    'Counts on Hermes',
    COUNT_CASES.map(({ text, counts }) => [text, countText(text), counts]),
  ),
  runSuite(
    'Destinations on Hermes',
    DESTINATION_CASES.map(({ text, unit, count }) => [
      `${unit} of ${text}`,
      measure(text, { unit }),
      count,
    ]),
  ),
  runSuite(
    'Headings on Hermes',
    HEADING_CASES.map(({ line, limit }) => [
      line,
      parseHeading(line).limit,
      limit,
    ]),
  ),
  runSuite('Clean-ups on Hermes', [
    ['Hangul', cleanUp('\u1112\u1161\u11ab', 'decomposedHangul').text, '한'],
    ['invisible', cleanUp('a\u200b 😮‍💨', 'invisible').text, 'a 😮‍💨'],
  ]),
  runSuite(
    'Long texts against a naive count on Hermes',
    TEXT_KINDS.map((kind) => {
      const text = makeText(kind, 100_000);
      return [kind, countText(text), naiveCounts(text, countGraphemes)];
    }),
  ),
  runSuite(
    '200 edits against a full count on Hermes',
    PRESETS.map(({ id, target }) => {
      let tally = tallyText(makeText('korean', 2000), target);
      for (let edits = 0; edits < 200; edits++) {
        const { text } = tally;
        const at = random() * text.length;
        const inserted = insertions[Math.floor(random() * insertions.length)];
        tally = retally(
          tally,
          text.slice(0, at) + inserted + text.slice(at + random() * 20),
        );
      }
      return [id, { ...tally, edit: null }, tallyText(tally.text, target)];
    }),
  ),
];

print(JSON.stringify(results));

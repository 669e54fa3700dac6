import { findDifferences } from '@/counting/domain/differences';
import { manuscriptSize } from '@/counting/domain/manuscript';
import { measure } from '@/counting/domain/measure';
import { countSentences, readingSeconds } from '@/counting/domain/reading';
import { retally } from '@/counting/domain/tally';
import type { CountRule, Tally } from '@/counting/types';
import type { Analysis, Finding } from '../types';

const JOB_SITE_RULE: CountRule = { unit: 'utf16Units' };

/** Each way of counting that a preset has, words aside. */
export const COMPARED_RULES = [
  { name: 'own', rule: { unit: 'charsWithSpaces' } },
  { name: 'utf16', rule: JOB_SITE_RULE },
  { name: 'utf16NoSpaces', rule: { unit: 'utf16UnitsNoSpaces' } },
  { name: 'koreanBytes', rule: { unit: 'koreanBytes' } },
  { name: 'utf8', rule: { unit: 'utf8Bytes' } },
  { name: 'x', rule: { unit: 'xWeight' } },
  { name: 'bluesky', rule: { unit: 'charsWithSpaces', breakCost: 1 } },
  { name: 'mastodon', rule: { unit: 'mastodonChars' } },
  { name: 'threads', rule: { unit: 'threadsChars' } },
  { name: 'sms', rule: { unit: 'smsParts' } },
] as const satisfies readonly { name: string; rule: CountRule }[];

export const NOTHING_YET: Analysis = { counts: [] };

/** The count that the note is held to: its target's, or else the default one. */
export function mainCount({ progress, counts, defaultUnit }: Tally): number {
  return progress?.count ?? counts[defaultUnit];
}

/** Yields all that is known after each pass over the text. */
export function* analyse(tally: Tally): Generator<Analysis, void> {
  const { text } = tally;
  let known = NOTHING_YET;
  const learn = (more: Partial<Analysis>): Analysis =>
    (known = { ...known, ...more });

  for (const { rule } of COMPARED_RULES) {
    yield learn({
      counts: [...known.counts, measure(text, rule, tally.counts)],
    });
  }

  const findings: Finding[] = [];
  for (const { cleanUp, ...found } of findDifferences(text, JOB_SITE_RULE)) {
    yield known;
    const offer = cleanUp && {
      text: cleanUp.text,
      saves: mainCount(tally) - mainCount(retally(tally, cleanUp.text)),
      savesElsewhere: cleanUp.saves,
    };
    findings.push({ ...found, offer });
  }
  yield learn({ findings });

  yield learn({ sheets: manuscriptSize(text).sheets });
  yield learn({ sentences: countSentences(text) });
  yield learn({ readingSeconds: readingSeconds(text) });
}

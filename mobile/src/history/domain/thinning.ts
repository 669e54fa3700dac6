import type { Version, VersionReason } from '../types';

const MB = 1024 * 1024;
export const NOTE_BUDGET_BYTES = 16 * MB;
export const TOTAL_BUDGET_BYTES = 64 * MB;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MONTH_MS = 30 * DAY_MS;
/** A note's latest versions are not thinned, however close together. */
const LATEST = 20;

/** Kept in passing, with nothing about to replace the text. */
export function isRoutine(reason: VersionReason): boolean {
  return reason === 'left' || reason === 'writing';
}

/** Text that an accident may have taken, which the writer may not miss at once. */
function isPrecious({ reason, keptAt }: Version, now: number): boolean {
  return !isRoutine(reason) && now - keptAt < MONTH_MS;
}

function periodOf({ keptAt }: Version, now: number): string {
  const age = now - keptAt;
  const length = age < DAY_MS ? HOUR_MS : age < MONTH_MS ? DAY_MS : 7 * DAY_MS;
  return `${length}:${Math.floor(keptAt / length)}`;
}

/**
 * Those of a note's versions, given newest first, that age has made needless.
 * Each hour, then day, then week keeps its longest text.
 */
export function thinnedOut(
  versions: readonly Version[],
  now: number,
): Version[] {
  const older = versions.slice(LATEST).filter((one) => !isPrecious(one, now));
  const longest = new Map<string, Version>();
  for (const version of older) {
    const period = periodOf(version, now);
    const rival = longest.get(period);
    if (!rival || version.charsWithSpaces > rival.charsWithSpaces) {
      longest.set(period, version);
    }
  }
  return older.filter((one) => longest.get(periodOf(one, now)) !== one);
}

/** The order in which versions give way: oldest first, a precious one as if a day younger. */
export function leastNeededFirst(
  versions: readonly Version[],
  now: number,
): Version[] {
  const worth = (version: Version): number =>
    version.keptAt + (isPrecious(version, now) ? DAY_MS : 0);
  return [...versions].sort((a, b) => worth(a) - worth(b));
}

/** The versions that must go for the rest to fit. */
export function overBudget(
  versions: readonly Version[],
  budgetBytes: number,
  now: number,
): Version[] {
  let excess = versions.reduce((sum, { bytes }) => sum + bytes, -budgetBytes);
  if (excess <= 0) return [];
  return leastNeededFirst(versions, now).filter(({ bytes }) => {
    const goes = excess > 0;
    excess -= bytes;
    return goes;
  });
}

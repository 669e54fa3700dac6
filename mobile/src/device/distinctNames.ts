/** Most file systems ignore letter case, and Apple's ignore Unicode form too. */
const keyOf = (name: string): string => name.normalize().toUpperCase();

/** Hands out the names of one folder, numbering a repeat: "Plan.md", "Plan (2).md". */
export function distinctNames(
  existing: readonly string[] = [],
): (wanted: string) => string {
  const lastNumbers = new Map(existing.map((name) => [keyOf(name), 1]));
  return (wanted) => {
    const key = keyOf(wanted);
    let number = lastNumbers.get(key) ?? 1;
    let name = wanted;
    while (lastNumbers.has(keyOf(name))) {
      name = wanted.replace(/(\.\w+)?$/, ` (${++number})$1`);
    }
    lastNumbers.set(keyOf(name), 1).set(key, number);
    return name;
  };
}

import { expect, test } from 'vitest';
import { simulate } from './simulation/simulate';

const RUNS = Number(process.env.SIMULATION_RUNS ?? 300);
const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);

test(
  'three devices under faults lose nothing and end up equal',
  { timeout: RUNS * 1000 },
  async () => {
    const seeds: Record<string, number[]> = {};
    for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
      for (const [finding, cases] of Object.entries(await simulate(seed))) {
        seeds[finding] ??= [];
        if (cases.length > 0) seeds[finding].push(seed);
      }
    }
    const counts = Object.entries(seeds).map(
      ([finding, { length }]) => `${finding} ${length}`,
    );
    console.log(`Runs out of ${RUNS}: ${counts.join(', ')}`);

    expect(seeds).toMatchObject({
      lost: [],
      back: [],
      leaked: [],
      diverged: [],
    });
    expect(seeds.redundant.length / RUNS).toBeLessThan(0.01);
  },
);

import { runSimulation } from './run-simulation';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);

/** Jest runs files in parallel, so the seeds are divided among this many. */
const SHARD_COUNT = 3;

export function defineSimulationShard(shardIndex) {
  const seeds = Array.from(
    { length: Math.max(SEED_COUNT, SHARD_COUNT) },
    (_, index) => FIRST_SEED + index,
  ).filter((seed) => seed % SHARD_COUNT === shardIndex);

  it.each(seeds)(
    'three devices converge and lose no edit other than by last-writer-wins: seed %i',
    async (seed) => {
      const { deviceStates, cloudState, pendingCounts, violations } =
        await runSimulation(seed);

      expect(violations).toEqual([]);
      expect(deviceStates).toEqual([cloudState, cloudState, cloudState]);
      expect(pendingCounts).toEqual([0, 0, 0]);
    },
  );
}

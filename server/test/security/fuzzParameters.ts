/** FUZZ_SEED and FUZZ_RUN_FACTOR make a run differ from, and last longer than, the default one. */
export function getFuzzParameters(runCount) {
  const {FUZZ_SEED = 1, FUZZ_RUN_FACTOR = 1} = process.env;
  return {seed: Number(FUZZ_SEED), numRuns: runCount * FUZZ_RUN_FACTOR};
}

import * as fc from 'fast-check';

/** Like `Math.random`, but the same for the same seed. */
export async function seededRandom(seed: number) {
  const values = await fc.sample(fc.noBias(fc.nat(999)), { seed, numRuns: 5000 });
  let next = 0;
  return () => values[next++ % values.length] / 1000;
}

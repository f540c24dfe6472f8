/** SEED_COUNT=50 runs a longer search. */
export const SEEDS = Array.from(
  {length: Number(process.env.SEED_COUNT ?? 1)},
  (_, index) => index + 1,
);

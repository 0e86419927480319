import { createRandomInteger } from '../business-central/generate-company';

const PROBABILITY_STEPS = 1_000_000;

export function createRandom(seed: number) {
  const getInteger = createRandomInteger(seed);
  return {
    /** From 0 to `limit - 1`. */
    getInteger,
    getBoolean: (probability: number) => getInteger(PROBABILITY_STEPS) < probability * PROBABILITY_STEPS,
    pickOne: <Value>(values: readonly Value[]): Value | undefined => values[getInteger(values.length)],
  };
}

export type Random = ReturnType<typeof createRandom>;

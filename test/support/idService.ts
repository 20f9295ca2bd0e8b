/** Gives consecutive session ids, and consecutive seeds from `firstSeed`. */
export function createIdService(firstSeed = 1) {
  let sessionCount = 0;
  let nextSeed = firstSeed;
  return {
    createSessionId: () => `played-${++sessionCount}`,
    createSeed: () => nextSeed++,
  };
}

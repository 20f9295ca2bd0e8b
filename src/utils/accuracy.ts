/** From 0 to 1. `answered` must be positive. */
export function computeAccuracy(counts: { correct: number; answered: number }): number {
  return counts.correct / counts.answered;
}

interface RebuildSteps<Result> {
  /** Changes whenever the input of `computeResult` does. */
  getRevision(): unknown;
  /** Must not reject. */
  computeResult(): Promise<Result>;
  applyResult(result: Result): void;
}

/**
 * Returns a function that computes a result and applies it. A result whose input changed meanwhile
 * is computed again, and overlapping calls share one run.
 */
export function createRebuilder<Result>(steps: RebuildSteps<Result>): () => Promise<void> {
  let currentRun: Promise<void> | null = null;

  async function runSteps(): Promise<void> {
    const revision = steps.getRevision();
    const result = await steps.computeResult();
    if (revision !== steps.getRevision()) return runSteps();
    currentRun = null;
    steps.applyResult(result);
  }

  return () => (currentRun ??= runSteps());
}

import type { LogService } from '../log';

/**
 * A task runs only when no task of an earlier stage is pending. So an erasure removes nothing newer
 * than itself, a removal frees a full disk for the save that failed, and a finished session is
 * stored before `activeSession` is replaced.
 */
const STAGES = ['erase', 'remove', 'finish', 'update'] as const;

export interface WriteTask {
  /** Names what is written. A task replaces the pending task with the same key. */
  key: string;
  stage: (typeof STAGES)[number];
  /** Must be idempotent: after a rejection, the next flush calls it again. */
  run(): Promise<void>;
}

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** Runs one task at a time. */
export function createWriteQueue(
  { logError }: LogService,
  onFlushEnd: (hasFailed: boolean) => void,
) {
  let pendingTasks: readonly WriteTask[] = [];
  let lastFlush = Promise.resolve();

  /** A task that is already running still completes. */
  function removeTasks(isMatch: (task: WriteTask) => boolean): void {
    pendingTasks = pendingTasks.filter((task) => !isMatch(task));
  }

  function hasTask(isMatch: (task: WriteTask) => boolean): boolean {
    return pendingTasks.some(isMatch);
  }

  function findNextTask(failedTasks: readonly WriteTask[]): WriteTask | undefined {
    const firstStage = STAGES.find((stage) => hasTask((task) => task.stage === stage));
    return pendingTasks.find((task) => task.stage === firstStage && !failedTasks.includes(task));
  }

  async function runTasks(): Promise<void> {
    const failedTasks: WriteTask[] = [];
    for (let task = findNextTask(failedTasks); task; task = findNextTask(failedTasks)) {
      try {
        await task.run();
        removeTasks((pendingTask) => pendingTask === task);
      } catch (error) {
        logError(`the ${task.stage} task for ${task.key} failed`, error);
        failedTasks.push(task);
      }
    }
    onFlushEnd(pendingTasks.length > 0);
  }

  /** Never rejects; a task that fails stays pending. */
  function flushTasks(): Promise<void> {
    lastFlush = lastFlush.then(runTasks);
    return lastFlush;
  }

  function enqueueTask(task: WriteTask): void {
    pendingTasks = [...pendingTasks.filter(({ key }) => key !== task.key), task];
    void flushTasks();
  }

  return { enqueueTask, removeTasks, hasTask, flushTasks };
}

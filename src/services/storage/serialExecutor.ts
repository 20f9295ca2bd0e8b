type SerialExecutor = <T>(task: () => Promise<T>) => Promise<T>;

/** Returns a function that starts each task after every earlier task has settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

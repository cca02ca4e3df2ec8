/** Returns a function that starts each `task` once the previous one has succeeded or failed. */
export function createSerialQueue(): (task: () => Promise<void>) => Promise<void> {
  let lastResult: Promise<void> = Promise.resolve();
  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}

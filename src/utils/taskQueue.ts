type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one at a time, in the order in which it was called. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();

  return (task) => {
    // A failure reaches that task's own caller and does not stop the next task.
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}

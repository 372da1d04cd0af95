interface SerialQueue {
  /** Runs `task` once every earlier task has settled, and settles as `task` does. */
  enqueueTask: <Value>(task: () => Promise<Value>) => Promise<Value>;
}

export function createSerialQueue(): SerialQueue {
  let lastResult: Promise<unknown> = Promise.resolve();
  return {
    enqueueTask(task) {
      const result = lastResult.then(task, task);
      lastResult = result;
      return result;
    },
  };
}

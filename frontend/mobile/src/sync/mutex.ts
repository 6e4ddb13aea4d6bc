/** Runs `task` after every earlier task has settled. It is not reentrant. */
export type Mutex = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

export function createMutex(): Mutex {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

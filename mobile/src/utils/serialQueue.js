/** Returns `enqueue(task)`, which starts `task` once every earlier task has settled. */
export function createSerialQueue() {
  let tail = Promise.resolve();

  return function enqueue(task) {
    const result = tail.then(task);
    // The caller handles a rejection, which must not stop later tasks.
    tail = result.catch(() => {});
    return result;
  };
}

type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Runs operations one at a time, in order. A rejection reaches its own caller only. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}

export type SerialQueue = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>;

/** Runs operations one at a time, in call order. A failure affects only its caller. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timed out after ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export type Enqueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each task after all earlier tasks have settled. */
export function createTaskQueue(): Enqueue {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/** Returns `operation`, changed so that calls made while one is in flight share its promise. */
export function coalesceCalls<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
): (...args: Arguments) => Promise<Result> {
  let inFlight: Promise<Result> | null = null;
  return (...args) => (inFlight ??= operation(...args).finally(() => (inFlight = null)));
}

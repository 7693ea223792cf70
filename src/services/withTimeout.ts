/** Rejects when `promise` has not settled within `timeoutMs`. `operationName` goes into the error message. */
export function withTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  operationName: string,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} did not finish within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

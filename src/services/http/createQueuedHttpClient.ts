import pLimit from 'p-limit';

import type { HttpClient, HttpRequest } from './HttpClient';

interface QueuedRequest {
  request: HttpRequest;
  send: () => Promise<void>;
}

/** Sends at most `concurrency` requests at a time: those with priority first, otherwise in arrival order. */
export function createQueuedHttpClient(http: HttpClient, concurrency: number): HttpClient {
  const limit = pLimit(concurrency);
  const queue: QueuedRequest[] = [];

  async function sendNext() {
    const priorityIndex = queue.findIndex(({ request }) => request.hasPriority?.() ?? true);
    const [next] = queue.splice(Math.max(priorityIndex, 0), 1);
    await next?.send();
  }

  return {
    get: (request) =>
      new Promise((resolve, reject) => {
        queue.push({ request, send: () => http.get(request).then(resolve, reject) });
        void limit(sendNext);
      }),
  };
}

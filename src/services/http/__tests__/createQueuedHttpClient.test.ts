import { setImmediate } from 'node:timers/promises';

import { createQueuedHttpClient } from '../createQueuedHttpClient';

/** A queue whose requests stay in flight until the test settles them. */
function createQueue(concurrency: number) {
  const sentUrls: string[] = [];
  const inFlight: { resolve: (response: object) => void; reject: (error: Error) => void }[] = [];
  const { get } = createQueuedHttpClient(
    {
      get: ({ url }) => {
        sentUrls.push(url);
        return new Promise((resolve, reject) => inFlight.push({ resolve, reject }));
      },
    },
    concurrency,
  );
  async function settleOldestRequest(error?: Error) {
    await setImmediate();
    const request = inFlight.shift();
    if (error) request?.reject(error);
    else request?.resolve({ body: 'response' });
    await setImmediate();
  }
  return { get, sentUrls, settleOldestRequest };
}

test('sends at most `concurrency` requests at a time, in arrival order', async () => {
  const { get, sentUrls, settleOldestRequest } = createQueue(2);
  for (const url of ['a', 'b', 'c', 'd']) void get({ url });
  await settleOldestRequest();
  expect(sentUrls).toEqual(['a', 'b', 'c']);
});

test('reads the priority when it selects a request, not when the request arrives', async () => {
  const { get, sentUrls, settleOldestRequest } = createQueue(1);
  let visibleUrl = 'a';
  for (const url of ['a', 'b', 'c']) void get({ url, hasPriority: () => url === visibleUrl });
  await setImmediate();
  visibleUrl = 'c';
  await settleOldestRequest();
  await settleOldestRequest();
  expect(sentUrls).toEqual(['a', 'c', 'b']);
});

test('gives a failure to its own caller and continues', async () => {
  const { get, settleOldestRequest } = createQueue(1);
  const error = new Error('Connection reset.');
  const results = Promise.allSettled([get({ url: 'a' }), get({ url: 'b' })]);
  await settleOldestRequest(error);
  await settleOldestRequest();
  expect(await results).toMatchObject([{ reason: error }, { value: { body: 'response' } }]);
});

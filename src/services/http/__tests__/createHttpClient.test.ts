import { startLoopbackServer, TEST_USER_AGENT } from '../../../../test/support/loopbackServer';
import { MAX_RESPONSE_BYTES } from '../createHttpClient';

const url = 'https://provider.example/data';

test('sends the User-Agent', async () => {
  const { http, requests } = await startLoopbackServer(() => ({}));
  await http.get({ url });
  expect(requests[0].headers['user-agent']).toBe(TEST_USER_AGENT);
});

test('requires the HTTP cache of the phone to revalidate its response', async () => {
  const { http, requests } = await startLoopbackServer(() => ({}));
  await http.get({ url });
  expect(requests[0].headers['cache-control']).toBe('max-age=0');
});

test('keeps special characters in a parameter as text', async () => {
  const { http, requests } = await startLoopbackServer(() => ({}));
  await http.get({ url, params: { name: 'a&count=1#ä +' } });
  expect([...requests[0].url.searchParams]).toEqual([['name', 'a&count=1#ä +']]);
});

test('decodes ISO-8859-1 on request', async () => {
  const { http } = await startLoopbackServer(() => ({ body: Buffer.from('Leppä', 'latin1') }));
  expect((await http.get({ url, encoding: 'latin1' })).body).toBe('Leppä');
});

test('rejects a status that the request does not accept', async () => {
  const { http } = await startLoopbackServer(() => ({ status: 429 }));
  await expect(http.get({ url })).rejects.toMatchObject({ kind: 'httpStatus', status: 429 });
});

test('times out on a body that never ends', async () => {
  const { http } = await startLoopbackServer((_, response) => void response.write('{'), 100);
  await expect(http.get({ url })).rejects.toMatchObject({ kind: 'timeout' });
});

test('refuses an oversized body', async () => {
  const { http } = await startLoopbackServer(() => ({ body: 'x'.repeat(MAX_RESPONSE_BYTES + 1) }));
  await expect(http.get({ url })).rejects.toMatchObject({ kind: 'tooLarge' });
});

import type { RemoteData } from '../../../hooks/useRemoteData';
import { combineRemoteData } from '../combineRemoteData';

function buildReady(fetchedAt = 1, isStale = false): RemoteData<string> {
  return { status: 'ready', data: 'data', fetchedAt, isStale, retry: jest.fn() };
}

const failed: RemoteData<string> = { status: 'failed', retry: jest.fn() };

test('is loading until both parts have settled', () => {
  expect(combineRemoteData(buildReady(), { status: 'loading' }, () => true).status).toBe('loading');
});

test('keeps one part when the other has failed', () => {
  expect(combineRemoteData(failed, buildReady(), () => true)).toMatchObject({ data: [null, 'data'] });
});

test('fails when one part has failed and the other has no content', () => {
  expect(combineRemoteData(failed, buildReady(), () => false).status).toBe('failed');
});

test('is ready when both parts loaded without content', () => {
  expect(combineRemoteData(buildReady(), buildReady(), () => false).status).toBe('ready');
});

test('is as old and as stale as its worse part', () => {
  const combined = combineRemoteData(buildReady(5), buildReady(2, true), () => true);
  expect(combined).toMatchObject({ fetchedAt: 2, isStale: true });
});

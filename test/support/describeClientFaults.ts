import fc from 'fast-check';

import { MAX_RESPONSE_BYTES } from '../../src/services/http/createHttpClient';
import type { HttpClient } from '../../src/services/http/HttpClient';
import { ProviderError } from '../../src/services/http/ProviderError';
import { buildRequestUrl } from './buildRequestUrl';
import { startLoopbackServer, type RecordedRequest, type Reply } from './loopbackServer';

/** More decimals than any request may carry. */
export const PRECISE_COORDINATES = { lat: 61.497812, lon: 23.761034 };

const HANG_TIMEOUT_MS = 100;
const TOKEN_PATTERN = /-?\d+(?:\.\d+)?|"[^"\n]*"/g;
const JUNK_TOKENS = ['null', 'NaN', '1e999', '-9999', '"x"', '""', '{}', '[]', 'true', ''];

interface ClientContract {
  hosts: string[];
  /** A valid reply to each request that `call` makes. */
  getValidReply: (request: RecordedRequest) => Reply;
  /** Creates the client and calls one method, with PRECISE_COORDINATES where it takes a position. */
  call: (http: HttpClient) => Promise<unknown>;
}

function serializeBody({ body = '' }: Reply): string {
  if (Buffer.isBuffer(body)) return body.toString('latin1');
  return typeof body === 'string' ? body : JSON.stringify(body);
}

function hasNonFiniteNumber(value: unknown): boolean {
  if (typeof value === 'number') return !Number.isFinite(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasNonFiniteNumber);
}

const mutationArbitrary = fc.oneof(
  fc.tuple(fc.nat(), fc.constantFrom(...JUNK_TOKENS)).map(([position, junk]) => (body: string) => {
    const tokens = [...body.matchAll(TOKEN_PATTERN)];
    const token = tokens[position % tokens.length];
    return token ? body.slice(0, token.index) + junk + body.slice(token.index + token[0].length) : body;
  }),
  fc.tuple(fc.nat(), fc.integer({ min: 1, max: 80 })).map(([position, length]) => (body: string) => {
    const start = position % body.length;
    return body.slice(0, start) + body.slice(start + length);
  }),
);

/** The faults that every real client must survive, and the privacy rules that its requests must obey. */
export function describeClientFaults(name: string, { hosts, getValidReply, call }: ClientContract) {
  describe(`${name} against a faulty server`, () => {
    const faults = {
      'a connection reset': (_, response) => void response.socket.destroy(),
      'HTTP 403': () => ({ status: 403, body: 'Forbidden' }),
      'HTTP 429': () => ({ status: 429, body: 'Too many requests' }),
      'HTTP 500': () => ({ status: 500, body: 'Internal error' }),
      'an HTML page': () => ({ body: '<!DOCTYPE html><html><body><h1>Sign in to Wi-Fi</h1></body></html>' }),
      'an empty body': () => ({ body: '' }),
      'a truncated body': (request) => {
        const body = serializeBody(getValidReply(request));
        return { body: body.slice(0, body.length / 3) };
      },
      'a body of the wrong type': () => ({ body: '[42, "text", null]' }),
      'an oversized body': (request) => ({
        body: serializeBody(getValidReply(request)) + ' '.repeat(MAX_RESPONSE_BYTES),
      }),
    };

    test.each(Object.entries(faults))('rejects %s', async (_, handleRequest) => {
      const { http } = await startLoopbackServer(handleRequest);
      await expect(call(http)).rejects.toBeInstanceOf(ProviderError);
    });

    test('times out when the server hangs', async () => {
      const { http } = await startLoopbackServer(() => undefined, HANG_TIMEOUT_MS);
      await expect(call(http)).rejects.toMatchObject({ kind: 'timeout' });
    });

    test('returns finite numbers or a ProviderError for any mutation of a valid body', async () => {
      const property = fc.asyncProperty(mutationArbitrary, async (mutate) => {
        const http: HttpClient = {
          get: async (request) => {
            const reply = getValidReply({ url: buildRequestUrl(request), headers: request.headers ?? {} });
            return {
              status: reply.status ?? 200,
              headers: reply.headers ?? {},
              body: mutate(serializeBody(reply)),
            };
          },
        };
        await call(http).then(
          (result) => expect(hasNonFiniteNumber(result)).toBe(false),
          (error) => expect(error).toBeInstanceOf(ProviderError),
        );
      });
      await fc.assert(property, { seed: 20_270_110, numRuns: 150 });
    });

    test('requests only the named hosts', async () => {
      const { http, requests } = await startLoopbackServer(getValidReply);
      await call(http);
      expect(new Set(requests.map(({ url }) => url.host))).toEqual(new Set(hosts));
    });

    test('sends no number with more than 4 decimals', async () => {
      const { http, requests } = await startLoopbackServer(getValidReply);
      await call(http);
      expect(requests.map(({ url }) => url.href).join(' ')).not.toMatch(/\.\d{5}/);
    });
  });
}

import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';

import { createHttpClient } from '../../src/services/http/createHttpClient';
import type { HttpClient } from '../../src/services/http/HttpClient';

export const TEST_USER_AGENT = 'Kolme/1.0.0 app.kolme.weather';

export interface RecordedRequest {
  /** The provider's URL that the client asked for. */
  url: URL;
  headers: IncomingHttpHeaders;
}

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  /** An object is sent as JSON. */
  body?: string | Buffer | object;
}

/** Returns the reply, or nothing after taking over `response` to hang, reset or stream. */
export type RequestHandler = (
  request: RecordedRequest,
  response: ServerResponse,
) => Reply | undefined | Promise<Reply>;

const closeFunctions: (() => void)[] = [];

afterEach(() => closeFunctions.splice(0).forEach((close) => close()));

/**
 * Starts a server that closes after the test. The returned `http` is the production HTTP client,
 * with every URL rewritten to that server, so a real provider client never reaches its provider.
 */
export async function startLoopbackServer(handleRequest: RequestHandler, timeoutMs?: number) {
  const requests: RecordedRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const request = { url: new URL(`https:/${incoming.url}`), headers: incoming.headers };
    requests.push(request);
    const reply = await handleRequest(request, response);
    if (!reply) return;
    const { status = 200, headers, body = '' } = reply;
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  closeFunctions.push(() => {
    server.closeAllConnections();
    server.close();
  });

  const origin = `http://127.0.0.1:${server.address().port}`;
  const client = createHttpClient({ userAgent: TEST_USER_AGENT, timeoutMs });
  const http: HttpClient = {
    get: (request) => client.get({ ...request, url: `${origin}/${request.url.replace('https://', '')}` }),
  };
  return { http, requests };
}

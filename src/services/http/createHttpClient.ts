import axios from 'axios';

import type { HttpClient, HttpRequest, HttpResponse } from './HttpClient';
import { ProviderError } from './ProviderError';

const DEFAULT_TIMEOUT_MS = 10_000;
export const MAX_RESPONSE_BYTES = 5_000_000;

interface HttpClientOptions {
  userAgent: string;
  timeoutMs?: number;
}

/** Expo's TextDecoder supports only UTF-8. In ISO-8859-1 each byte is its code point. */
function decodeLatin1(bytes: ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
}

export function createHttpClient({
  userAgent,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpClientOptions): HttpClient {
  const client = axios.create({
    // Without `max-age=0`, the phone's HTTP cache can answer a refresh with an old response.
    headers: { 'User-Agent': userAgent, 'Cache-Control': 'max-age=0' },
    paramsSerializer: { indexes: null },
    validateStatus: null,
    withCredentials: false,
  });

  async function send({ url, params, headers, encoding, signal }: HttpRequest): Promise<HttpResponse> {
    // axios's own `timeout` and `maxContentLength` depend on the adapter, so one controller enforces both.
    const controller = new AbortController();
    let failure = new ProviderError('network', 'The request failed before a complete response arrived.');
    function abortWith(error: ProviderError) {
      failure = error;
      controller.abort();
    }
    function enforceSizeLimit(byteCount: number) {
      if (byteCount > MAX_RESPONSE_BYTES)
        abortWith(new ProviderError('tooLarge', `The response exceeds ${MAX_RESPONSE_BYTES} bytes.`));
    }
    const timer = setTimeout(
      () => abortWith(new ProviderError('timeout', `No complete response within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', () => controller.abort());
    if (signal?.aborted) controller.abort();

    const response = await client
      .get<string | ArrayBuffer>(url, {
        params,
        headers,
        responseType: encoding === 'latin1' ? 'arraybuffer' : 'text',
        signal: controller.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => enforceSizeLimit(Math.max(loaded, total)),
      })
      // axios's error holds the URL, and with it the coordinates.
      .catch(() => Promise.reject(failure))
      .finally(() => clearTimeout(timer));

    const { data } = response;
    enforceSizeLimit(typeof data === 'string' ? data.length : data.byteLength);
    if (controller.signal.aborted) throw failure;
    return {
      status: response.status,
      headers: Object.fromEntries(
        Object.entries(response.headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
      ),
      body: typeof data === 'string' ? data : decodeLatin1(data),
    };
  }

  return {
    async get(request) {
      const response = await send(request);
      const { status } = response;
      if ((status >= 200 && status < 300) || request.acceptedStatuses?.includes(status)) return response;
      throw new ProviderError('httpStatus', `Unexpected HTTP status ${status}.`, status);
    },
  };
}

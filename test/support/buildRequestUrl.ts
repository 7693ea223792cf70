import type { HttpRequest } from '../../src/services/http/HttpClient';

/** The URL that the production HTTP client would request. */
export function buildRequestUrl({ url, params = {} }: HttpRequest): URL {
  const pairs = Object.entries(params).flatMap(([name, value]) =>
    [value].flat().map((element) => [name, String(element)]),
  );
  return new URL(pairs.length > 0 ? `${url}?${new URLSearchParams(pairs)}` : url);
}

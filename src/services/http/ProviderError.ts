export type ProviderErrorKind =
  'timeout' | 'network' | 'httpStatus' | 'tooLarge' | 'invalidResponse' | 'noData';

/** The message never holds a URL or a response body, because both can contain coordinates. */
export class ProviderError extends Error {
  override name = 'ProviderError';
  readonly kind: ProviderErrorKind;
  readonly status: number | undefined;

  constructor(kind: ProviderErrorKind, message: string, status?: number) {
    super(message);
    this.kind = kind;
    this.status = status;
  }
}

/** HTTP 403 and 429: the providers' terms forbid an automatic retry. */
export function isRefusal(error: unknown): boolean {
  return error instanceof ProviderError && (error.status === 403 || error.status === 429);
}

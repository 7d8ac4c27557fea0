/** No response arrived, so the server may or may not have applied the request. */
export const NO_RESPONSE = 'no_response';
/** The response lacks the server's error body, so it came from a proxy or a captive portal. */
export const UNEXPECTED_RESPONSE = 'unexpected_response';

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  field?: string;
  retryAfterMs?: number;
}

/** Holds no request data, so that neither a token nor coordinates can reach a crash report. */
export class ApiError extends Error {
  /** The server's stable error code, `NO_RESPONSE` or `UNEXPECTED_RESPONSE`. */
  readonly code: string;
  /** `null` when no response arrived. */
  readonly status: number | null;
  readonly field: string | null;
  readonly retryAfterMs: number | null;

  constructor({ code, message, status, field, retryAfterMs }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.field = field ?? null;
    this.retryAfterMs = retryAfterMs ?? null;
  }
}

/** Returns whether the same request can succeed later. */
export function isRetryableError({ code, status }: ApiError): boolean {
  return (
    status === null ||
    status >= 500 ||
    [401, 408, 429].includes(status) ||
    code === UNEXPECTED_RESPONSE
  );
}

/** A `catch` handler for a request that a later event repeats. Rethrows any other error. */
export function ignoreApiError(error: unknown): undefined {
  if (!(error instanceof ApiError)) throw error;
}

interface ApiErrorDetails {
  /** Path of the request field that caused the error, such as `days.0.steps`. */
  field?: string;
  /** Sent as the `Retry-After` header. */
  retryAfterMs?: number;
}

/** A refusal that the client receives as `{code, message, field?}`. `code` is stable. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

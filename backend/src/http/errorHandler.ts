import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './ApiError.js';
import type { ErrorBody } from './schemas.js';

export const MAX_BODY_BYTES = 100_000;

/** Express and its body parser report malformed requests as errors with a 4xx `status`. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) {
    return new ApiError(500, 'internal_error', 'The server could not complete the request');
  }
  return clientError.data.status === 413
    ? new ApiError(413, 'body_too_large', `body must be at most ${MAX_BODY_BYTES} bytes`)
    : new ApiError(400, 'malformed_request', 'The URL must be valid and the body UTF-8 JSON');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { status, code, message, details } = convertToApiError(error);
    if (status === 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (details.retryAfterMs !== undefined) {
      response.set('Retry-After', String(Math.ceil(details.retryAfterMs / 1000)));
    }
    response.status(status).json({ code, message, field: details.field } satisfies ErrorBody);
  };
}

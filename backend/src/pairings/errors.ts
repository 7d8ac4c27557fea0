import { ApiError } from '../http/ApiError.js';

export function createNotPairedError(): ApiError {
  return new ApiError(403, 'not_paired', 'The request requires an active pairing');
}

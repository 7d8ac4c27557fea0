import { ApiError } from '../api/ApiError';
import { describeError } from './describeError';

function createError(details) {
  return new ApiError({ message: 'technical detail', status: 400, ...details });
}

it('explains the field that the server refused', () => {
  const error = createError({ code: 'invalid_request', field: 'phoneNumber' });

  expect(describeError(error)).toContain('country code');
});

it('rounds the rate limit delay up to whole minutes', () => {
  const error = createError({ code: 'rate_limited', retryAfterMs: 61_000 });

  expect(describeError(error)).toBe('Too many tries. Please try again in 2 min.');
});

it('shows no technical detail for an unknown error code', () => {
  const error = createError({ code: 'internal_error', status: 500 });

  expect(describeError(error)).toBe('Something went wrong on our side. Please try again.');
});

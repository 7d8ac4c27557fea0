import { expect } from 'vitest';

/** Awaits `request` and asserts its status, its error code and, if given, the field it names. */
export async function expectError(request, status, code, field?) {
  const response = await request;
  expect({ status: response.status, ...response.body }).toMatchObject({
    status,
    code,
    ...(field && { field }),
  });
}

import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';

const TOKEN_BYTES = 32;
const CODE_LENGTH = 6;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Hashes a low-entropy value, which brute force would recover from an unkeyed hash. */
export function hashWithKey(key: Buffer, value: string): Buffer {
  return createHmac('sha256', key).update(value).digest();
}

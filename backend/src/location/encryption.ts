import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Point } from './point.js';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const AUTH_TAG_LENGTH = 16;

// The binary layout has a fixed length, so the ciphertext's length reveals nothing about the point.
const LATITUDE_OFFSET = 0;
const LONGITUDE_OFFSET = 8;
const ACCURACY_OFFSET = 16;
const IS_PRECISE_OFFSET = 24;
const PLAINTEXT_LENGTH = 25;

function serializePoint(point: Point): Buffer {
  const plaintext = Buffer.alloc(PLAINTEXT_LENGTH);
  plaintext.writeDoubleBE(point.latitude, LATITUDE_OFFSET);
  plaintext.writeDoubleBE(point.longitude, LONGITUDE_OFFSET);
  plaintext.writeDoubleBE(point.accuracyM, ACCURACY_OFFSET);
  plaintext.writeUInt8(point.level === 'precise' ? 1 : 0, IS_PRECISE_OFFSET);
  return plaintext;
}

function deserializePoint(plaintext: Buffer): Point {
  return {
    latitude: plaintext.readDoubleBE(LATITUDE_OFFSET),
    longitude: plaintext.readDoubleBE(LONGITUDE_OFFSET),
    accuracyM: plaintext.readDoubleBE(ACCURACY_OFFSET),
    level: plaintext.readUInt8(IS_PRECISE_OFFSET) === 1 ? 'precise' : 'approximate',
  };
}

/** Returns the IV, ciphertext and authentication tag. The result decrypts only for `userId`. */
export function encryptPoint(key: Buffer, userId: string, point: Point): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH });
  cipher.setAAD(Buffer.from(userId));
  const ciphertext = Buffer.concat([cipher.update(serializePoint(point)), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]);
}

/** Returns null if authentication fails, as it does for a point stored before `key` was replaced. */
export function decryptPoint(key: Buffer, userId: string, encryptedPoint: Buffer): Point | null {
  const iv = encryptedPoint.subarray(0, IV_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, iv, { authTagLength: AUTH_TAG_LENGTH });
  decipher.setAAD(Buffer.from(userId));
  decipher.setAuthTag(encryptedPoint.subarray(-AUTH_TAG_LENGTH));
  const plaintext = decipher.update(encryptedPoint.subarray(IV_LENGTH, -AUTH_TAG_LENGTH));
  try {
    decipher.final();
  } catch {
    return null;
  }
  return deserializePoint(plaintext);
}

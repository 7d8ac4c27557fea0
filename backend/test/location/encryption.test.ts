import { randomBytes } from 'node:crypto';
import { expect, it } from 'vitest';
import { decryptPoint, encryptPoint } from '../../src/location/encryption.js';

const key = randomBytes(32);
const point = { latitude: -33.856784, longitude: 151.215297, accuracyM: 4.5, level: 'precise' };

it('restores the point with the same key and user', () => {
  expect(decryptPoint(key, 'user', encryptPoint(key, 'user', point))).toEqual(point);
});

it('gives a different ciphertext each time, so that an unchanged position is not detectable', () => {
  expect(encryptPoint(key, 'user', point)).not.toEqual(encryptPoint(key, 'user', point));
});

it('returns null for another key', () => {
  expect(decryptPoint(randomBytes(32), 'user', encryptPoint(key, 'user', point))).toBeNull();
});

it("returns null for a ciphertext copied to another user's row", () => {
  expect(decryptPoint(key, 'otherUser', encryptPoint(key, 'user', point))).toBeNull();
});

export const CODE_LENGTH = 6;

/** Returns a typed or pasted sign-in or invite code in upper case, without separators. */
export function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

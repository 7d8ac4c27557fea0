/** The code point of zero in each script whose digits a phone keyboard can produce. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x07c0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66,
  0x0de6, 0x0e50, 0x0ed0, 0x0f20, 0x1040, 0x1090, 0x17e0, 0x1810, 0x1c50, 0xabf0, 0xff10,
];

// One separator throughout, between groups of three digits or Indian groups such as 1,00,000.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([,. '’٬،，．])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

export function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Parses a non-negative integer with optional group separators, in any script's digits. Returns
 * `null` for anything else, a decimal such as `7.5` included.
 */
export function parseWholeNumber(text: string): number | null {
  const normalized = text.trim().replace(/\s+/g, ' ').replace(/\D/g, convertToAsciiDigit);
  if (!/^\d+$/.test(normalized) && !GROUPED_DIGITS.test(normalized)) {
    return null;
  }
  return Number(normalized.replace(/\D/g, ''));
}

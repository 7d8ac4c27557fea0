import { convertToAsciiDigit } from './wholeNumbers';

export const CODE_LENGTH = 6;

const INVITE_URL_PREFIX = 'alongside://pair?code=';

export function formatInviteMessage(inviteCode: string): string {
  const url = INVITE_URL_PREFIX + inviteCode;
  return `Walk with me on Alongside. My invite code is ${inviteCode}.\n${url}`;
}

/**
 * Returns a typed or pasted sign-in or invite code in upper case, without separators. `text` may
 * be a whole invite message, because chat apps copy messages whole.
 */
export function normalizeCode(text: string): string {
  return (text.split(INVITE_URL_PREFIX)[1] ?? text)
    .toUpperCase()
    .replace(/\D/g, convertToAsciiDigit)
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

/** Returns the code after its field changed to `text`. A pasted code replaces `previousCode`. */
export function applyCodeEdit(previousCode: string, text: string): string {
  const appendedCode = text.startsWith(previousCode)
    ? normalizeCode(text.slice(previousCode.length))
    : '';
  return appendedCode.length === CODE_LENGTH ? appendedCode : normalizeCode(text);
}

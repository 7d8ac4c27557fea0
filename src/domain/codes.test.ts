import { applyCodeEdit, formatInviteMessage, normalizeCode } from './codes';

it.each(['K7M2QX', 'k7m2qx', ' K7M 2QX\n', 'k7m-2qx', 'K7M2QXA'])('reads %j as K7M2QX', (text) => {
  expect(normalizeCode(text)).toBe('K7M2QX');
});

it('finds the code in a pasted invite message', () => {
  expect(normalizeCode(formatInviteMessage('K7M2QX'))).toBe('K7M2QX');
});

it('converts local digits to ASCII', () => {
  expect(normalizeCode('١٢٣٤٥٦')).toBe('123456');
});

it('appends a typed character to the code', () => {
  expect(applyCodeEdit('K7M', 'K7M2')).toBe('K7M2');
});

it('replaces the code when a whole one is pasted after it', () => {
  expect(applyCodeEdit('111111', '111111654 321')).toBe('654321');
});

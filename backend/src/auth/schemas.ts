import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';
import { accountSchema } from '../account/schemas.js';
import { createCodeSchema } from '../http/schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an email address'))
  .meta({ example: 'maya@example.com' });

const phoneNumberSchema = z
  .string()
  .max(40)
  .transform((text, { addIssue }) => {
    const phoneNumber = parsePhoneNumberFromString(text);
    if (!phoneNumber?.isValid()) {
      addIssue('must be a phone number that starts with + and its country code');
      return z.NEVER;
    }
    return String(phoneNumber.number);
  })
  .meta({ example: '+1 202 555 0142' });

const codeSchema = createCodeSchema(/^\d{6}$/, 'must have 6 digits').meta({ example: '123456' });

export const linkTokenSchema = z.string().regex(/^[\w-]{43}$/, 'must be a sign-in link token');

export const signInMethodsSchema = z.object({ phone: z.boolean() }).meta({ id: 'SignInMethods' });

export const emailCodeRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'EmailCodeRequest' });

export const phoneCodeRequestSchema = z
  .object({ phoneNumber: phoneNumberSchema })
  .meta({ id: 'PhoneCodeRequest' });

export const verificationSchema = z
  .discriminatedUnion('method', [
    z.object({ method: z.literal('email'), email: emailSchema, code: codeSchema }),
    z.object({ method: z.literal('phone'), phoneNumber: phoneNumberSchema, code: codeSchema }),
    z.object({ method: z.literal('link'), token: linkTokenSchema }),
  ])
  .meta({ id: 'Verification' });

export const signInResultSchema = z
  .object({ token: z.string(), account: accountSchema })
  .meta({ id: 'SignInResult' });

export type Verification = z.infer<typeof verificationSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;

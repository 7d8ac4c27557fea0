import { z } from 'zod';

export const MIN_DATE = '2000-01-01';

export const idSchema = z.uuid().toLowerCase();

export const instantSchema = z.iso.datetime({ offset: true });

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `must be ${MIN_DATE} or later`);

export const errorBodySchema = z
  .object({ code: z.string(), message: z.string(), field: z.string().optional() })
  .meta({ id: 'ErrorBody' });

export type ErrorBody = z.infer<typeof errorBodySchema>;

export function createIntegerSchema(min: number, max: number): z.ZodInt {
  return z
    .int({
      error: ({ input }) =>
        `must be an integer from ${min} to ${max}, received ${typeof input === 'number' ? input : typeof input}`,
    })
    .min(min)
    .max(max);
}

/** Minutes that local time is ahead of UTC, such as 540 in Tokyo. */
export const utcOffsetSchema = createIntegerSchema(-12 * 60, 14 * 60);

/** Returns the schema of a `limit` query parameter. */
export function createPageSizeSchema(defaultSize: number, maxSize: number): z.ZodType<number> {
  return z.preprocess(Number, createIntegerSchema(1, maxSize)).default(defaultSize);
}

/** Returns the schema of a typed or pasted code. Case, spaces and hyphens are ignored. */
export function createCodeSchema(pattern: RegExp, message: string): z.ZodType<string> {
  return z
    .string()
    .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
    .toUpperCase()
    .refine((code) => pattern.test(code), message);
}

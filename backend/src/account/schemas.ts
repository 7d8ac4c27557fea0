import { z } from 'zod';
import { createIntegerSchema, idSchema } from '../http/schemas.js';

const MAX_NAME_GRAPHEME_COUNT = 30;
const MAX_NAME_LENGTH = 400;
/** Line breaks, control characters and the controls that reorder surrounding text. */
const NAME_SEPARATOR_PATTERN = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const graphemeSegmenter = new Intl.Segmenter();

const displayNameSchema = z
  .string()
  .max(MAX_NAME_LENGTH, { abort: true })
  .overwrite((name) => name.replace(NAME_SEPARATOR_PATTERN, ' ').trim())
  .refine(
    (name) =>
      VISIBLE_CHARACTER_PATTERN.test(name) &&
      [...graphemeSegmenter.segment(name)].length <= MAX_NAME_GRAPHEME_COUNT,
    `must have 1 to ${MAX_NAME_GRAPHEME_COUNT} characters`,
  )
  .meta({ example: 'Robin' });

export const dailyGoalSchema = createIntegerSchema(500, 100_000);
const weeklyGoalSchema = createIntegerSchema(3_500, 700_000);
const stepSourceSchema = z.enum(['health', 'pedometer', 'none']);

const preferencesShape = {
  encouragements: z.boolean(),
  pairing: z.boolean(),
  arrivals: z.boolean(),
  plus: z.boolean(),
  goalProgress: z.boolean(),
};

const notificationPreferencesSchema = z
  .object(preferencesShape)
  .meta({ id: 'NotificationPreferences' });

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    phoneNumber: z.string().nullable(),
    displayName: z.string().nullable(),
    stepSource: stepSourceSchema.nullable(),
    dailyGoal: dailyGoalSchema.nullable(),
    weeklyGoal: weeklyGoalSchema.nullable(),
    notificationPreferences: notificationPreferencesSchema,
  })
  .meta({ id: 'Account', description: 'The name, step source and goals are null until set.' });

export const accountUpdateSchema = z
  .strictObject({
    displayName: displayNameSchema,
    stepSource: stepSourceSchema,
    dailyGoal: dailyGoalSchema,
    weeklyGoal: weeklyGoalSchema,
    notificationPreferences: z.strictObject(preferencesShape).partial(),
  })
  .partial()
  .meta({ id: 'AccountUpdate' });

export const accountParamsSchema = z.object({ accountId: idSchema });

export const accountStatusSchema = z
  .object({ isDeleted: z.boolean().meta({ description: 'True if no account has the id.' }) })
  .meta({ id: 'AccountStatus' });

export type Account = z.infer<typeof accountSchema>;
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

import { z } from 'zod';
import { dailyGoalSchema } from '../account/schemas.js';
import {
  createIntegerSchema,
  createPageSizeSchema,
  dateSchema,
  instantSchema,
} from '../http/schemas.js';

const MAX_DAILY_STEPS = 1_000_000;
const MAX_REVISION = 2 ** 31 - 1;
export const MAX_BATCH_DAY_COUNT = 366;
const DEFAULT_PAGE_SIZE = 31;
const MAX_PAGE_SIZE = 1000;

export const progressShape = {
  startsAt: instantSchema,
  endsAt: instantSchema,
  goal: dailyGoalSchema,
  steps: createIntegerSchema(0, MAX_DAILY_STEPS)
    .nullable()
    .meta({ description: 'Null is unknown, which is different from 0.' }),
};

const writerShape = {
  installationId: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .nullable()
    .meta({ description: 'The installation that counted the steps.' }),
  source: z.enum(['health', 'pedometer']).nullable(),
  revision: createIntegerSchema(0, MAX_REVISION).meta({
    description: 'Increases with every change on the phone.',
  }),
};

export const dayUploadSchema = z
  .object({ ...progressShape, ...writerShape })
  .meta({ id: 'DayUpload' });

const dayRecordSchema = z
  .object({ date: dateSchema, ...progressShape, ...writerShape })
  .meta({ id: 'DayRecord' });

export const dayBatchSchema = z
  .object({ days: z.array(dayRecordSchema).max(MAX_BATCH_DAY_COUNT) })
  .meta({ id: 'DayBatch' });

export const uploadResultSchema = z
  .object({
    skippedDates: z.array(dateSchema).meta({ description: 'Days that start in the future.' }),
  })
  .meta({ id: 'UploadResult' });

export const historyQuerySchema = z.object({
  from: dateSchema.optional(),
  limit: createPageSizeSchema(DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE),
});

export const historyPageSchema = z
  .object({
    days: z.array(dayRecordSchema),
    nextFrom: dateSchema.nullable().meta({ description: '`from` of the next page, if any.' }),
  })
  .meta({ id: 'HistoryPage' });

export type DayRecord = z.infer<typeof dayRecordSchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
export type HistoryPage = z.infer<typeof historyPageSchema>;

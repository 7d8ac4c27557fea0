import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../http/schemas.js';
import { partnerLocationSchema } from '../location/schemas.js';
import { progressShape } from '../steps/schemas.js';
import { streakSchema } from '../streaks/schemas.js';

const MAX_RANGE_DAY_COUNT = 366;

const partnerDaySchema = z
  .object({ date: dateSchema, ...progressShape })
  .meta({ id: 'PartnerDay' });

const partnerStepsSchema = z
  .object({
    days: z.array(partnerDaySchema).meta({ description: 'Sorted by date.' }),
    ageMs: z.int().nullable().meta({ description: 'Time since the last upload of these days.' }),
  })
  .meta({ id: 'PartnerSteps' });

const visibleStepsSchema = z
  .union([partnerStepsSchema, z.null()])
  .meta({ description: 'Null while the partner hides steps.' });

export const partnerSchema = z
  .object({
    pairingId: idSchema,
    displayName: z.string(),
    startDate: dateSchema.meta({ description: 'The first date that counts for the couple.' }),
    steps: visibleStepsSchema,
    coupleStreak: z
      .union([streakSchema, z.null()])
      .meta({ description: 'Null while either user hides steps.' }),
    location: partnerLocationSchema,
    serverTime: instantSchema.meta({
      description: 'Lets the viewer convert day boundaries to its own clock.',
    }),
  })
  .meta({ id: 'Partner' });

export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(
    ({ from, to }) =>
      from <= to && Date.parse(to) - Date.parse(from) < MAX_RANGE_DAY_COUNT * millisecondsInDay,
    { path: ['to'], error: `must end a range of 1 to ${MAX_RANGE_DAY_COUNT} days` },
  );

export const partnerHistorySchema = z
  .object({ steps: visibleStepsSchema })
  .meta({ id: 'PartnerHistory' });

export type DateRange = z.infer<typeof dateRangeSchema>;
export type PartnerSteps = z.infer<typeof partnerStepsSchema>;
export type PartnerView = z.infer<typeof partnerSchema>;

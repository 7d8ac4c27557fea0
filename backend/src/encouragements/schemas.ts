import { z } from 'zod';
import { createPageSizeSchema, idSchema, instantSchema, utcOffsetSchema } from '../http/schemas.js';

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
export const MAX_UNREAD_COUNT = 100;

const encouragementKindSchema = z
  .enum(['cheer', 'almost', 'proud', 'walkTogether'])
  .meta({ id: 'EncouragementKind' });

export const newEncouragementSchema = z
  .object({
    id: idSchema.meta({ description: 'Chosen by the phone. A retry repeats it.' }),
    pairingId: idSchema,
    kind: encouragementKindSchema,
    utcOffsetMinutes: utcOffsetSchema,
  })
  .meta({ id: 'NewEncouragement' });

const encouragementSchema = z
  .object({
    id: idSchema,
    kind: encouragementKindSchema,
    direction: z.enum(['sent', 'received']),
    sentAt: instantSchema,
    readAt: instantSchema.nullable(),
  })
  .meta({ id: 'Encouragement' });

export const encouragementReceiptSchema = z
  .object({ encouragement: encouragementSchema, remainingToday: z.int() })
  .meta({ id: 'EncouragementReceipt' });

export const encouragementQuerySchema = z.object({
  utcOffsetMinutes: z
    .preprocess(Number, utcOffsetSchema)
    .meta({ type: 'integer', param: { required: true } }),
  before: idSchema.optional(),
  limit: createPageSizeSchema(DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE),
});

export const encouragementPageSchema = z
  .object({
    encouragements: z.array(encouragementSchema),
    nextBefore: idSchema.nullable().meta({ description: '`before` of the next page, if any.' }),
    unreadCount: z.int().max(MAX_UNREAD_COUNT),
    remainingToday: z.int(),
  })
  .meta({ id: 'EncouragementPage' });

export const readReceiptSchema = z
  .object({ throughId: idSchema.meta({ description: 'The newest encouragement that was shown.' }) })
  .meta({ id: 'ReadReceipt' });

export type EncouragementKind = z.infer<typeof encouragementKindSchema>;
export type NewEncouragement = z.infer<typeof newEncouragementSchema>;
export type Encouragement = z.infer<typeof encouragementSchema>;
export type EncouragementReceipt = z.infer<typeof encouragementReceiptSchema>;
export type EncouragementQuery = z.infer<typeof encouragementQuerySchema>;
export type EncouragementPage = z.infer<typeof encouragementPageSchema>;

import { z } from 'zod';
import { createIntegerSchema, idSchema, instantSchema } from '../http/schemas.js';

/** A signed App Store transaction holds three certificates and has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['appStore', 'playStore']).meta({ id: 'Store' });
export const planSchema = z.enum(['monthly', 'annual']).meta({ id: 'Plan' });

/**
 * `cancelled`: paid until its expiry, with renewal off. `gracePeriod`: a renewal payment failed and
 * the store is retrying it. `inactive`: expired, refunded, paused, on hold or not yet paid.
 */
export const subscriptionStatusSchema = z.enum([
  'renewing',
  'cancelled',
  'gracePeriod',
  'inactive',
]);

const remainingMsSchema = z.int().min(0).meta({
  description: 'Time until the entitlement ends. The phone counts it down on its own clock.',
});

export const entitlementsSchema = z
  .object({
    own: z
      .object({
        store: storeSchema,
        plan: planSchema,
        status: subscriptionStatusSchema.exclude(['inactive']),
        periodEndsAt: instantSchema,
        remainingMs: remainingMsSchema,
      })
      .nullable(),
    partner: z.object({ pairingId: idSchema, remainingMs: remainingMsSchema }).nullable(),
    preview: z.object({ remainingMs: remainingMsSchema }).nullable(),
  })
  .meta({ id: 'Entitlements' });

export const previewReportSchema = z
  .strictObject({ elapsedMs: createIntegerSchema(0, Number.MAX_SAFE_INTEGER) })
  .meta({ id: 'PreviewReport' });

export const purchaseSchema = z
  .strictObject({
    store: storeSchema,
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
  })
  .meta({ id: 'Purchase' });

export const appStoreNotificationSchema = z.object({ signedPayload: z.string() });
export const playStoreNotificationSchema = z.object({ message: z.object({ data: z.string() }) });

export type Store = z.infer<typeof storeSchema>;
export type Plan = z.infer<typeof planSchema>;
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
export type Entitlements = z.infer<typeof entitlementsSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;

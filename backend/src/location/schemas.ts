import { z } from 'zod';
import { createIntegerSchema, idSchema, instantSchema } from '../http/schemas.js';

const MAX_INT32 = 2 ** 31 - 1;
const MAX_ACCURACY_M = 100_000;
const MAX_AGE_MS = 10 * 365 * 24 * 60 * 60_000;

const ageMsSchema = createIntegerSchema(0, MAX_AGE_MS);
const counterSchema = createIntegerSchema(0, MAX_INT32);

export const sharingLevelSchema = z
  .enum(['off', 'approximate', 'precise'])
  .meta({ id: 'SharingLevel' });

const pointLevelSchema = z.enum(['approximate', 'precise']).meta({ id: 'PointLevel' });

const coordinatesShape = {
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
};

const coordinatesSchema = z.object(coordinatesShape).meta({ id: 'Coordinates' });

const locationFixSchema = z
  .object({
    ...coordinatesShape,
    accuracyM: z.number().min(0).max(MAX_ACCURACY_M),
    level: pointLevelSchema,
    ageMs: ageMsSchema,
  })
  .meta({ id: 'LocationFix' });

export const consentSchema = z
  .object({
    consentVersion: counterSchema,
    pairingId: idSchema.nullable(),
    shareSteps: z.boolean(),
    continuousLevel: sharingLevelSchema,
    stride: z
      .object({
        strideId: idSchema,
        state: z.enum(['active', 'paused', 'arrived', 'ended']),
        level: sharingLevelSchema,
        liveRoute: z.boolean(),
        expiresInMs: z.int().nullable(),
      })
      .nullable(),
    plusExpiredAt: instantSchema.nullable().meta({
      description: 'When entitlement expiry last lowered consent. The next upgrade clears it.',
    }),
  })
  .meta({ id: 'Consent' });

export const consentUpgradeSchema = z
  .object({
    consentVersion: counterSchema,
    stride: z
      .object({
        strideId: idSchema,
        state: z.enum(['active', 'paused']),
        level: sharingLevelSchema,
        liveRoute: z.boolean(),
      })
      .optional(),
    continuousLevel: pointLevelSchema.optional(),
    shareSteps: z.literal(true).optional(),
  })
  .meta({ id: 'ConsentUpgrade' });

// Strict, because ignoring a misspelled key would acknowledge a downgrade that was not applied.
export const consentDowngradeSchema = z
  .strictObject({
    downgradeId: idSchema,
    stride: z
      .strictObject({
        strideId: idSchema,
        level: sharingLevelSchema.optional(),
        liveRoute: z.boolean().optional(),
      })
      .optional(),
    continuous: z.strictObject({ pairingId: idSchema, level: sharingLevelSchema }).optional(),
    shareSteps: z.literal(false).optional(),
  })
  .meta({ id: 'ConsentDowngrade' });

export const strideParamsSchema = z.object({ strideId: idSchema });

export const strideStateChangeSchema = z
  .object({
    downgradeId: idSchema,
    state: z.enum(['paused', 'arrived', 'stopped', 'ended']),
    ageMs: ageMsSchema.optional().meta({ description: 'Time since the tap. Defaults to 0.' }),
    fix: locationFixSchema.optional(),
  })
  .meta({ id: 'StrideStateChange' });

export const revokeQuerySchema = z.object({
  downgradeId: idSchema.optional(),
  pairingId: idSchema.optional(),
});

export const locationUpdateSchema = z
  .object({
    consentVersion: counterSchema,
    sequence: counterSchema.meta({
      description: 'Increases with every request sent under one consentVersion.',
    }),
    fix: z.union([locationFixSchema, z.null()]),
  })
  .meta({ id: 'LocationUpdate' });

export const partnerLocationSchema = z
  .object({
    state: z
      .enum([
        'notSharing',
        'approximate',
        'precise',
        'paused',
        'stale',
        'unavailable',
        'revoked',
        'arrived',
        'ended',
      ])
      .meta({ id: 'LocationState' }),
    mode: z.enum(['stride', 'continuous']).nullable(),
    point: z.union([locationFixSchema, z.null()]),
    liveRoutePoints: z.array(coordinatesSchema),
    eventAgeMs: z.int().nullable().meta({ description: 'Time since the arrival, end or revoke.' }),
    staleInMs: z.int().nullable(),
    expiresInMs: z.int().nullable(),
    stateAfterExpiry: z.enum(['notSharing', 'unavailable']),
  })
  .meta({ id: 'PartnerLocation' });

export type SharingLevel = z.infer<typeof sharingLevelSchema>;
export type PointLevel = z.infer<typeof pointLevelSchema>;
export type Coordinates = z.infer<typeof coordinatesSchema>;
export type LocationFix = z.infer<typeof locationFixSchema>;
export type ConsentView = z.infer<typeof consentSchema>;
export type ConsentUpgrade = z.infer<typeof consentUpgradeSchema>;
export type ConsentDowngrade = z.infer<typeof consentDowngradeSchema>;
export type StrideStateChange = z.infer<typeof strideStateChangeSchema>;
export type RevokeQuery = z.infer<typeof revokeQuerySchema>;
export type LocationUpdate = z.infer<typeof locationUpdateSchema>;
export type PartnerLocation = z.infer<typeof partnerLocationSchema>;

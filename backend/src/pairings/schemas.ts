import { z } from 'zod';
import { createCodeSchema, idSchema, utcOffsetSchema } from '../http/schemas.js';
import { INVITE_CODE_LENGTH } from './inviteCodes.js';

export const pairingParamsSchema = z.object({ id: idSchema });

export const pairingJoinSchema = z
  .object({
    inviteCode: createCodeSchema(
      new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`),
      `must have ${INVITE_CODE_LENGTH} letters or digits`,
    ).meta({ example: 'K7M2QX' }),
  })
  .meta({ id: 'PairingJoin' });

export const pairingConfirmationSchema = z
  .object({ utcOffsetMinutes: utcOffsetSchema })
  .meta({ id: 'PairingConfirmation' });

export const pairingSchema = z
  .object({
    id: idSchema,
    status: z.enum(['pending', 'active', 'expired']),
    inviteCode: z.string().nullable().meta({ description: 'Null once somebody has joined.' }),
    expiresInMs: z.int().nullable().meta({ description: 'Null unless the pairing is pending.' }),
    partnerName: z.string().nullable().meta({ description: 'Null until somebody has joined.' }),
    isConfirmedBySelf: z.boolean(),
    isConfirmedByPartner: z.boolean(),
  })
  .meta({ id: 'Pairing' });

export const currentPairingSchema = z
  .object({ pairing: z.union([pairingSchema, z.null()]) })
  .meta({ id: 'CurrentPairing' });

export type PairingView = z.infer<typeof pairingSchema>;

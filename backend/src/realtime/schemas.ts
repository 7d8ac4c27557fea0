import { z } from 'zod';
import { partnerLocationSchema } from '../location/schemas.js';
import { partnerSchema } from '../partner/schemas.js';

export const authenticateMessageSchema = z.object({
  type: z.literal('authenticate'),
  token: z.string(),
});

const changedResourceSchema = z
  .enum(['pairing', 'consent', 'entitlement', 'encouragements'])
  .meta({ id: 'ChangedResource' });

export const realtimeMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('partner'), partner: partnerSchema }),
    z.object({ type: z.literal('partnerLocation'), location: partnerLocationSchema }),
    z.object({ type: z.literal('changed'), resource: changedResourceSchema }),
  ])
  .meta({ id: 'RealtimeMessage' });

export type ChangedResource = z.infer<typeof changedResourceSchema>;
export type RealtimeMessage = z.infer<typeof realtimeMessageSchema>;

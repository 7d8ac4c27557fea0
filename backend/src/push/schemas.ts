import { z } from 'zod';

export const pushTokenSchema = z
  .object({
    platform: z.enum(['ios', 'android']),
    // An APNs token becomes a URL path segment, so it must hold no separator.
    token: z.string().regex(/^[\w:-]{1,1024}$/),
  })
  .meta({ id: 'PushToken' });

export const pushDataSchema = z
  .object({
    kind: z.enum([
      'encouragement',
      'pairingRequest',
      'pairingConfirmed',
      'partnerArrived',
      'partnerGoalMet',
      'preciseDropped',
    ]),
  })
  .meta({ id: 'PushData' });

export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushData = z.infer<typeof pushDataSchema>;

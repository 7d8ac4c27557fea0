import { z } from 'zod';

export const streakSchema = z.object({ current: z.int(), best: z.int() }).meta({ id: 'Streak' });

export type Streak = z.infer<typeof streakSchema>;

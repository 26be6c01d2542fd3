import { z } from 'zod';
import { route } from './route';

export const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: 'Liveness',
  access: 'public',
  reply: z.object({
    status: z.literal('ok'),
    /** A line that the app shows on every screen, such as "Demo data". */
    notice: z.string().nullable(),
  }),
});

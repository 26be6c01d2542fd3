import { z } from 'zod';
import { route } from './route';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('must be an e-mail address such as name@company.com'));

export const signInCode = z
  .string()
  .max(40)
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'must be the 6 digits that we sent'));

export const pushToken = z.string().trim().min(1).max(500);

const refreshToken = z.string().min(1).max(200);
export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokens>;

export const requestCode = route({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a sign-in code',
  access: 'public',
  body: z.object({ email }),
  reply: z.object({ delivery: z.enum(['email', 'console']) }),
});

export const verifyCode = route({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a code for tokens',
  access: 'public',
  body: z.object({ email, code: signInCode }),
  reply: tokens,
});

export const refreshTokens = route({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Rotate the tokens',
  access: 'public',
  body: z.object({ refreshToken }),
  reply: tokens,
});

export const signOut = route({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End the session of `refreshToken`, or else of the bearer token; or all its user has',
  access: 'public',
  body: z.object({ refreshToken, everywhere: z.boolean() }).partial().nullish(),
});

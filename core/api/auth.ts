import { z } from 'zod';
import { LIMITS } from '../limits';
import { companySchema, emailSchema, newPasswordSchema, pinSchema, userSchema } from '../model/account';
import * as field from '../model/fields';
import type { Route } from './route';

export const tokenSchema = field.code(2_000);
const password = z.string().min(1).max(LIMITS.passwordLength.max);

export const passwordCredentialsSchema = z.object({ email: emailSchema, password });
const badgeCredentialsSchema = z.object({ badge: field.code(100), pin: pinSchema });
export const credentialsSchema = z.union([passwordCredentialsSchema, badgeCredentialsSchema]);
export type Credentials = z.infer<typeof credentialsSchema>;

const tokensSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema });
export type Tokens = z.infer<typeof tokensSchema>;

export const accountSchema = z.object({ user: userSchema, company: companySchema });
export type Account = z.infer<typeof accountSchema>;

const signedInSchema = z.object({
  ...tokensSchema.shape,
  ...accountSchema.shape,
  /** Kept after sign-out: shows that this company has signed in on this device, which a badge needs. */
  deviceToken: tokenSchema,
});
export type SignedIn = z.infer<typeof signedInSchema>;

const doneSchema = z.object({ done: z.literal(true) });

export const authRoutes = {
  login: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with e-mail address and password',
    access: 'anyone',
    body: passwordCredentialsSchema,
    response: signedInSchema,
  },
  badgeLogin: {
    method: 'POST',
    path: '/auth/badge',
    summary: 'Sign in with badge and PIN on a device that the company has used',
    access: 'anyone',
    body: badgeCredentialsSchema.extend({ deviceToken: tokenSchema }),
    response: signedInSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'anyone',
    body: z.object({ refreshToken: tokenSchema }),
    response: tokensSchema,
  },
  logout: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End the session that a refresh token belongs to',
    access: 'anyone',
    body: z.object({ refreshToken: tokenSchema }),
    response: doneSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: "Change one's own password, which ends every earlier session",
    access: 'signedIn',
    body: z.object({ currentPassword: password, newPassword: newPasswordSchema }),
    response: tokensSchema,
  },
  account: {
    method: 'GET',
    path: '/account',
    summary: 'The signed-in user and their company as they now stand',
    access: 'signedIn',
    response: accountSchema,
  },
} as const satisfies Record<string, Route>;

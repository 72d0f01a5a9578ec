import { z } from 'zod';
import { CODE_LENGTH, MIN_PASSWORD_LENGTH } from '../rules/limits';
import { emailSchema, emptySchema, idSchema, instantSchema, textSchema } from './fields';
import { ROLES } from './route';
import type { Route } from './route';

export const MAX_NAME_LENGTH = 100;
export const MAILED_CODE_LIFETIME_MIN = 30;

export const themePrefSchema = z.enum(['system', 'light', 'dark']);
export type ThemePref = z.infer<typeof themePrefSchema>;

export const userSchema = z.object({
  id: idSchema,
  institutionId: idSchema,
  email: z.string(),
  emailConfirmed: z.boolean(),
  role: z.enum(ROLES),
  displayName: z.string(),
  profilePhotoRef: idSchema.nullable(),
  themePref: themePrefSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  sessionSecret: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const passwordSchema = z.string().max(256, 'Use at most 256 characters');
const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
const displayNameSchema = textSchema(MAX_NAME_LENGTH)
  .trim()
  .overwrite(name => name.replace(/\s+/g, ' '));
const mailedCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .length(CODE_LENGTH, `Enter all ${CODE_LENGTH} characters of the code`);

export const accountRoutes = {
  register: {
    method: 'POST',
    path: '/auth/register',
    access: 'public',
    size: 'auth',
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema.optional(),
    }),
    reply: sessionSchema,
  },
  login: {
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    size: 'auth',
    body: z.object({ email: emailSchema, password: passwordSchema.min(1, 'Enter your password') }),
    reply: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    size: 'auth',
    body: z.object({ refreshToken: z.string() }),
    reply: sessionSchema,
  },
  logout: { method: 'POST', path: '/auth/logout', access: ROLES, size: 'auth', reply: emptySchema },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset-code',
    access: 'public',
    size: 'auth',
    body: z.object({ email: emailSchema }),
    reply: emptySchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/auth/reset',
    access: 'public',
    size: 'auth',
    body: z.object({ email: emailSchema, code: mailedCodeSchema, password: newPasswordSchema }),
    reply: sessionSchema,
  },
  me: { method: 'GET', path: '/me', access: ROLES, reply: userSchema },
  updateProfile: {
    method: 'PUT',
    path: '/me',
    access: ROLES,
    body: z.object({
      displayName: displayNameSchema.min(1, 'Enter your name').optional(),
      themePref: themePrefSchema.optional(),
    }),
    reply: userSchema,
  },
  resendConfirmation: {
    method: 'POST',
    path: '/me/confirmation-code',
    access: ROLES,
    reply: emptySchema,
  },
  confirmEmail: {
    method: 'POST',
    path: '/me/confirmation',
    access: ROLES,
    body: z.object({ code: mailedCodeSchema }),
    reply: userSchema,
  },
  requestDeletion: { method: 'POST', path: '/me/deletion', access: ROLES, reply: userSchema },
} as const satisfies Record<string, Route>;

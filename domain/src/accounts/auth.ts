import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {DomainError} from '../errors/DomainError.ts';
import {companySchema} from './company.ts';
import {
  emailSchema,
  MAX_PASSWORD_LENGTH,
  passwordSchema,
  userSchema,
  type User,
} from './user.ts';

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.output<typeof credentialsSchema>;

const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: userSchema,
    company: companySchema,
  })
  .meta({id: 'Session'});
export type Session = z.output<typeof sessionSchema>;

const refreshTokenSchema = z.string().min(1).max(2000);
const refreshTokenBodySchema = z.object({refreshToken: refreshTokenSchema});

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: passwordSchema,
  /** Identifies the session that stays signed in. */
  refreshToken: refreshTokenSchema.optional(),
});
export type PasswordChange = z.output<typeof passwordChangeSchema>;

export const authEndpoints = {
  login: {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with email and password',
    permission: 'public',
    body: credentialsSchema,
    response: sessionSchema,
  },
  refresh: {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    permission: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  },
  logout: {
    method: 'post',
    path: '/auth/logout',
    summary: "End a refresh token's session, its access tokens included",
    permission: 'public',
    body: refreshTokenBodySchema,
    status: 204,
  },
  getUser: {
    method: 'get',
    path: '/auth/user',
    summary: 'Read the signed-in user',
    permission: 'useAccount',
    response: userSchema,
  },
  changePassword: {
    method: 'post',
    path: '/auth/change-password',
    summary:
      "Change the caller's password and revoke their other refresh tokens",
    permission: 'useAccount',
    body: passwordChangeSchema,
    response: userSchema,
  },
} as const satisfies EndpointGroup;

export function assertUserIsActive(user: User): void {
  if (!user.active) {
    throw new DomainError('account_disabled', `User ${user.id} is disabled`);
  }
}

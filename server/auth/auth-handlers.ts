import type { authRoutes, SignedIn } from '@dockbeam/core/api/auth';
import { requireCompany } from '../company/companies';
import type { Context } from '../context';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handler';
import type { UserRecord } from '../users/user-store';
import { toAccount, updateUser } from '../users/users';
import { verifyBadge } from './badges';
import { hashPassword, verifyPassword } from './passwords';
import { endSession, rotateTokens, startSession } from './sessions';

async function signInUser(context: Context, user: UserRecord): Promise<SignedIn> {
  const company = await requireCompany(context.store, user.companyId);
  const tokens = await startSession(context, user);
  context.log.info({ userId: user.id }, 'user signed in');
  return {
    ...tokens,
    ...toAccount({ user, company }),
    deviceToken: context.tokens.device.sign({ companyId: company.id }),
  };
}

export const authHandlers: Handlers<keyof typeof authRoutes> = {
  async login(context, { body }) {
    const user = await verifyPassword(context, body);
    if (!user) throw new ApiError('wrongCredentials', 'Email or password incorrect');
    return signInUser(context, user);
  },

  async badgeLogin(context, { body }) {
    const device = context.tokens.device.verify(body.deviceToken);
    if (!device) throw new ApiError('unknownDevice', 'Sign in with a password on this device first.');
    const user = await verifyBadge(context.store, device.companyId, body);
    if (!user) throw new ApiError('wrongBadgeOrPin', 'Badge or PIN incorrect');
    return signInUser(context, user);
  },

  refresh: (context, { body }) => rotateTokens(context, body.refreshToken),

  async logout(context, { body }) {
    await endSession(context, body.refreshToken);
    return { done: true };
  },

  async changePassword(context, { body }) {
    const user = await verifyPassword(context, { email: context.user.email, password: body.currentPassword });
    if (!user) throw new ApiError('wrongPassword', 'The current password is incorrect.');
    const passwordHash = await hashPassword(body.newPassword);
    return startSession(context, await updateUser(context.store, user.companyId, user.id, { passwordHash }));
  },

  account: async (context) => toAccount(context),
};

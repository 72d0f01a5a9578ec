import { routes } from '../../../core/contract';
import { slowWrite } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { mailCode, redeemCode } from './mailedCodes';
import { limitCodes } from './rateLimits';
import { loadCaller, presentUser, updateUser } from './users';

export const confirmationHandlers: Handler[] = [
  slowWrite(
    routes.resendConfirmation,
    async call => limitCodes(call, 'codeMails', 'confirm', (await loadCaller(call)).email),
    async call => {
      await mailCode(call, call.caller.userId, 'confirm');
      return {};
    },
  ),
  slowWrite(
    routes.confirmEmail,
    async call => {
      const user = await loadCaller(call);
      await limitCodes(call, 'codeGuesses', 'confirm', user.email);
      return user;
    },
    async (call, user) => {
      await redeemCode(call, user.id, 'confirm', call.body.code);
      const emailConfirmedAt = user.emailConfirmedAt ?? new Date(call.now);
      return presentUser(await updateUser(call, user, { emailConfirmedAt }));
    },
  ),
];

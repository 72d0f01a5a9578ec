import { routes } from '../../../core/contract';
import { endSession, refreshSession } from '../sessions/sessions';
import { serve, slowWrite, write } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { confirmationHandlers } from './confirmation';
import { passwordResetHandlers } from './passwordReset';
import { prepareRegistration, register } from './register';
import { checkPassword, signIn } from './signIn';
import { loadCaller, presentUser, updateUser } from './users';

export const accountHandlers: Handler[] = [
  slowWrite(routes.register, prepareRegistration, register),
  slowWrite(routes.login, checkPassword, signIn),
  write(routes.refresh, call => refreshSession(call, call.body.refreshToken)),
  write(routes.logout, async call => {
    await endSession(call, call.caller.sessionId);
    return {};
  }),

  serve(routes.me, async call => presentUser(await loadCaller(call))),
  write(routes.updateProfile, async call => {
    const user = await loadCaller(call);
    const hasChanges = Object.keys(call.body).length > 0;
    return presentUser(hasChanges ? await updateUser(call, user, call.body) : user);
  }),
  write(routes.requestDeletion, async call => {
    const user = await loadCaller(call);
    const deletionRequestedAt = user.deletionRequestedAt ?? new Date(call.now);
    return presentUser(await updateUser(call, user, { deletionRequestedAt }));
  }),

  ...confirmationHandlers,
  ...passwordResetHandlers,
];

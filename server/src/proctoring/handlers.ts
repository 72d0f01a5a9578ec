import { routes } from '../../../core/contract';
import { presentUser } from '../accounts/users';
import { findAttempt, lockAttempt } from '../attempts/attempts';
import { requireLiveSession } from '../sessions/authenticate';
import { serve, slowWrite, write } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { passCheck, readChecks, requireCheckable } from './checks';
import { proctoredTests } from './proctoredTests';
import { findProfilePhoto, saveProfilePhoto } from './profilePhotos';
import { readFace } from './readFace';
import { matchCapture, readCapture } from './verifyFace';
import { verifyProctor } from './verifyProctor';

export const proctoringHandlers: Handler[] = [
  serve(routes.profilePhoto, async call => {
    const photo = await findProfilePhoto(call, call.caller.userId);
    return { photo: photo?.jpeg.toString('base64') ?? null };
  }),

  slowWrite(
    routes.saveProfilePhoto,
    call => readFace(call, call.body.photo),
    async (call, face) => {
      const user = await saveProfilePhoto(call, call.caller.userId, face);
      // The address's real owner may have taken the account back while the photo was being read.
      await requireLiveSession(call, call.caller);
      return presentUser(user);
    },
  ),

  serve(routes.checks, async call =>
    readChecks(call, await findAttempt(call, call.params.attemptId), call.body.deviceId),
  ),

  write(routes.confirmCamera, async call => {
    const attempt = await lockAttempt(call, call.params.attemptId);
    requireCheckable(attempt, 'camera', call.now);
    return passCheck(call, attempt, call.body.deviceId, 'camera');
  }),

  write(routes.verifyProctor, verifyProctor),
  slowWrite(routes.verifyFace, readCapture, matchCapture),
  serve(routes.proctoredTests, async call => ({ tests: await proctoredTests(call) })),
];

import { ApiError, FACE_LOCKED_MESSAGE, PHOTO_REQUIRED_MESSAGE } from '../../../core/contract';
import type { ReplyOf, routes } from '../../../core/contract';
import { FACE_PASS_SCORE, FACE_TRIES } from '../../../core/rules/limits';
import { findAttempt, lockAttempt, updateAttempt } from '../attempts/attempts';
import type { Attempt } from '../attempts/attempts';
import { logEvents, raiseFlag } from '../attempts/journal';
import type { Call } from '../transport/handler';
import { passCheck, readChecks, requireCheckable } from './checks';
import { findProfilePhoto, flagsFor, lockProfilePhoto } from './profilePhotos';
import type { ProfilePhoto } from './profilePhotos';
import { readFace } from './readFace';
import type { Face } from './readFace';

type FaceCall = Call<typeof routes.verifyFace>;

/** A capture that could not count takes no place in the queue. */
export async function readCapture(call: FaceCall): Promise<Face> {
  const attempt = await findAttempt(call, call.params.attemptId);
  requireMatchable(attempt, await findProfilePhoto(call, attempt.userId), call.now);
  return readFace(call, call.body.photo);
}

export async function matchCapture(
  call: FaceCall,
  capture: Face,
): Promise<ReplyOf<typeof routes.verifyFace>> {
  const { db, faceMatcher, caller, params, now } = call;
  const { deviceId } = call.body;
  // An attempt is always locked before its user, so that two calls cannot wait on each other.
  const attempt = await lockAttempt(call, params.attemptId);
  const photo = await lockProfilePhoto(call, caller.userId);
  // Again, since another capture may have taken the last try meanwhile.
  requireMatchable(attempt, photo, now);

  const score = faceMatcher.score(photo.embedding, capture.embedding);
  const passed = score >= FACE_PASS_SCORE;
  await db
    .insertInto('faceCaptures')
    .values({
      attemptId: attempt.id,
      deviceId,
      profilePhotoId: photo.id,
      jpeg: capture.jpeg,
      score,
      capturedAt: new Date(now),
    })
    .execute();
  await logEvents(call, attempt.id, [{ event: passed ? 'face_pass' : 'face_fail', at: now }]);
  // On a mismatch too: the admin may admit the candidate on the strength of this photo.
  for (const flag of flagsFor(photo, attempt.assignedAt, now)) {
    await raiseFlag(call, attempt.id, flag);
  }

  if (passed) {
    return { score, passed, checks: await passCheck(call, attempt, deviceId, 'face') };
  }
  const failed = await updateAttempt(call, attempt, { faceFailCount: attempt.faceFailCount + 1 });
  return { score, passed, checks: await readChecks(call, failed, deviceId) };
}

function requireMatchable(
  attempt: Attempt,
  photo: ProfilePhoto | undefined,
  now: number,
): asserts photo {
  requireCheckable(attempt, 'face', now);
  if (attempt.faceFailCount >= FACE_TRIES) {
    throw new ApiError('face_locked', FACE_LOCKED_MESSAGE);
  }
  if (!photo) {
    throw new ApiError('photo_required', PHOTO_REQUIRED_MESSAGE);
  }
}

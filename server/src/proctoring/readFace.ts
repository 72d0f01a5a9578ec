import { ApiError } from '../../../core/contract';
import type { FaceMatcher, FaceReading, PhotoProblem } from '../face/faceMatcher';
import type { SignedInContext } from '../transport/handler';

export type Face = Exclude<FaceReading, { problem: PhotoProblem }>;

const ADVICE: Record<PhotoProblem, string> = {
  unreadable_photo: 'That photo could not be read. Take it again.',
  photo_too_large: 'That photo is too large. Take it again with the camera in this app.',
  no_face: 'No face was found. Face the light, hold the phone upright and still, and try again.',
  several_faces: 'More than one face is in the photo. Take it again with only you in view.',
};

/** Each matcher has a queue of its own, in which an account gets one place. */
const queuedAccounts = new WeakMap<FaceMatcher, Set<string>>();

/** The one face in a base64 photo, or a refusal that says what to do. */
export async function readFace(context: SignedInContext, photo: string): Promise<Face> {
  const reading = await readInTurn(context, photo);
  if ('problem' in reading) {
    throw new ApiError(reading.problem, ADVICE[reading.problem]);
  }
  return reading;
}

async function readInTurn(
  { faceMatcher, caller, logger }: SignedInContext,
  photo: string,
): Promise<FaceReading> {
  const queued = queuedAccounts.get(faceMatcher) ?? new Set();
  if (queued.has(caller.userId)) {
    throw new ApiError('rate_limited', 'Your last photo is still being checked. Wait a moment.');
  }
  queuedAccounts.set(faceMatcher, queued.add(caller.userId));
  try {
    return await faceMatcher.read(Buffer.from(photo, 'base64'));
  } catch (error) {
    logger.warn({ err: error }, 'The face matcher is unavailable');
    throw new ApiError('busy', 'Face checks are busy right now. Try again in a moment.');
  } finally {
    queued.delete(caller.userId);
  }
}

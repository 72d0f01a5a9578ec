import { ApiError } from '../../../core/contract';
import type { ReplyOf, routes } from '../../../core/contract';
import { findAttempt } from '../attempts/attempts';
import type { Context } from '../services';
import type { Call } from '../transport/handler';

interface Capture {
  deviceId: string;
  score: number;
  jpeg: Buffer;
  profileJpeg: Buffer;
}

export function findCapture(
  { db }: Context,
  attemptId: string,
  captureId: number,
): Promise<Capture> {
  return db
    .selectFrom('faceCaptures')
    .innerJoin('profilePhotos', 'profilePhotos.id', 'faceCaptures.profilePhotoId')
    .select(['deviceId', 'score', 'faceCaptures.jpeg', 'profilePhotos.jpeg as profileJpeg'])
    .where('faceCaptures.attemptId', '=', attemptId)
    .where('faceCaptures.id', '=', captureId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'That photo is no longer stored.'));
}

export async function compareFaces(
  call: Call<typeof routes.faceComparison>,
): Promise<ReplyOf<typeof routes.faceComparison>> {
  const { id } = await findAttempt(call, call.params.attemptId);
  const { score, jpeg, profileJpeg } = await findCapture(call, id, call.body.captureId);
  return { score, capture: jpeg.toString('base64'), profilePhoto: profileJpeg.toString('base64') };
}

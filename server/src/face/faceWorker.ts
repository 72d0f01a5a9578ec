import { workerData } from 'piscina';
import { decodePhoto, encodeJpeg } from './decodePhoto';
import { embedFace } from './embedFace';
import type { FaceReading } from './faceMatcher';
import { findCentralFace } from './findCentralFace';
import { type FaceModels, loadModels } from './loadModels';

async function readFace(models: FaceModels, photo: Uint8Array): Promise<FaceReading> {
  const picture = await decodePhoto(photo);
  if ('problem' in picture) {
    return picture;
  }
  const face = findCentralFace(models, picture);
  if (!face) {
    return { problem: 'no_face' };
  }
  if (face.hasCompany) {
    return { problem: 'several_faces' };
  }
  return {
    jpeg: await encodeJpeg(picture),
    embedding: embedFace(models.embedder, picture, face.crop),
  };
}

// Piscina waits for the default export before it hands this thread a photo.
export default loadModels(workerData.modelsDirectory).then(
  models => (photo: Uint8Array) => readFace(models, photo),
);

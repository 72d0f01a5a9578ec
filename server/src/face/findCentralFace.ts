import { alignFace } from './alignFace';
import type { Picture } from './decodePhoto';
import { detectFaces } from './detectFaces';
import type { Square } from './geometry';
import { isClear } from './isClear';
import type { FaceModels } from './loadModels';

interface CentralFace {
  crop: Square;
  hasCompany: boolean;
}

/** Up to this share of the central face's width, a face is a bystander, as in any exam hall. */
const BYSTANDER_SIZE = 0.5;

/** The most central face that both the detector and the mesh see, unless it is too unclear. */
export function findCentralFace(
  { detector, mesh }: FaceModels,
  picture: Picture,
): CentralFace | undefined {
  const boxes = detectFaces(detector, picture);
  for (const [index, box] of boxes.entries()) {
    const crop = alignFace(mesh, picture, box);
    if (crop) {
      const hasCompany = boxes
        .slice(index + 1)
        .some(other => other.side > box.side * BYSTANDER_SIZE && alignFace(mesh, picture, other));
      return isClear(picture, crop) ? { crop, hasCompany } : undefined;
    }
  }
  return undefined;
}

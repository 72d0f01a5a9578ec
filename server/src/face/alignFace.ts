import type { GraphModel } from '@tensorflow/tfjs-converter';
import { type Tensor, tidy } from '@tensorflow/tfjs-core';
import { cropSquare, type ModelInput } from './cropSquare';
import type { Picture } from './decodePhoto';
import { centroid, fitSquare, type Point, type Square, toPicture } from './geometry';

interface Alignment {
  crop: Square;
  presence: number;
}

const INPUT: ModelInput = { size: 192, black: 0, white: 1 };
const PRESENCE_OUTPUT = 'Identity_1';
const MESH_OUTPUT = 'Identity_2';
const BOX_MARGIN = 1.5;
const CROP_MARGIN = 1.3;
/** This high, since an upside-down face also looks likely, and such faces match each other. */
const MIN_PRESENCE = 0.999;

/** Where ArcFace's 112 px template has the eyes, the tip of the nose and the mouth's corners. */
const TEMPLATE_SIZE = 112;
const TEMPLATE = [
  { x: 38.29, y: 51.7, meshPoints: [33, 133] },
  { x: 73.53, y: 51.5, meshPoints: [362, 263] },
  { x: 56.03, y: 71.74, meshPoints: [4] },
  { x: 41.55, y: 92.37, meshPoints: [61] },
  { x: 70.73, y: 92.2, meshPoints: [291] },
];

function runFaceMesh(mesh: GraphModel, picture: Picture, region: Square): Alignment {
  const [presence = [], coordinates = []] = tidy(() => {
    const input = cropSquare(picture, region, INPUT);
    const outputs = mesh.execute(input, [PRESENCE_OUTPUT, MESH_OUTPUT]) as Tensor[];
    return outputs.map(output => output.dataSync());
  });
  const meshPoint = (index: number): Point =>
    toPicture(region, {
      x: (coordinates[index * 3] ?? 0) / INPUT.size,
      y: (coordinates[index * 3 + 1] ?? 0) / INPUT.size,
    });
  const crop = fitSquare(
    TEMPLATE.map(({ x, y, meshPoints }) => ({
      inSquare: { x: x / TEMPLATE_SIZE, y: y / TEMPLATE_SIZE },
      inPicture: centroid(meshPoints.map(meshPoint)),
    })),
  );
  return { crop, presence: presence[0] ?? 0 };
}

/** The crop that puts a detected face on the template, or nothing if FaceMesh sees no face there. */
export function alignFace(mesh: GraphModel, picture: Picture, box: Square): Square | undefined {
  const { crop } = runFaceMesh(mesh, picture, { ...box, side: box.side * BOX_MARGIN });
  // Only a true fit still looks like a face when the picture is cropped by it.
  const refined = runFaceMesh(mesh, picture, { ...crop, side: crop.side * CROP_MARGIN });
  return refined.presence >= MIN_PRESENCE ? refined.crop : undefined;
}

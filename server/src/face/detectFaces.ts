import type { GraphModel } from '@tensorflow/tfjs-converter';
import { concat, sigmoid, type Tensor, tidy } from '@tensorflow/tfjs-core';
import { cropSquare, type ModelInput } from './cropSquare';
import type { Picture } from './decodePhoto';
import { centroid, direction, distance, type Point, type Square, toPicture } from './geometry';

interface Detection {
  confidence: number;
  centre: Point;
  side: number;
  leftEye: Point;
  rightEye: Point;
}

const INPUT: ModelInput = { size: 256, black: -1, white: 1 };
const CONFIDENCE_OUTPUTS = ['Identity', 'Identity_1'];
const BOX_OUTPUTS = ['Identity_2', 'Identity_3'];
/** Where each value lies among an anchor's outputs. */
const BOX = { length: 16, centre: 0, side: 2, leftEye: 4, rightEye: 6 };
const MIN_CONFIDENCE = 0.5;

const ANCHORS: Point[] = [
  { cells: 16, perCell: 2 },
  { cells: 8, perCell: 6 },
].flatMap(({ cells, perCell }) =>
  Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    return { x: ((cell % cells) + 0.5) / cells, y: (Math.floor(cell / cells) + 0.5) / cells };
  }),
);

function runBlazeFace(detector: GraphModel, picture: Picture, frame: Square): Detection[] {
  const { confidences, boxes } = tidy(() => {
    const input = cropSquare(picture, frame, INPUT);
    const outputs = detector.execute(input, [...CONFIDENCE_OUTPUTS, ...BOX_OUTPUTS]) as Tensor[];
    return {
      confidences: sigmoid(concat(outputs.slice(0, CONFIDENCE_OUTPUTS.length), 1)).dataSync(),
      boxes: concat(outputs.slice(CONFIDENCE_OUTPUTS.length), 1).dataSync(),
    };
  });

  return ANCHORS.flatMap((anchor, index) => {
    const confidence = confidences[index] ?? 0;
    if (confidence < MIN_CONFIDENCE) {
      return [];
    }
    const valueAt = (field: number): number =>
      (boxes[index * BOX.length + field] ?? 0) / INPUT.size;
    const pointAt = (field: number): Point =>
      toPicture(frame, { x: anchor.x + valueAt(field), y: anchor.y + valueAt(field + 1) });
    return {
      confidence,
      centre: pointAt(BOX.centre),
      side: valueAt(BOX.side) * frame.side,
      leftEye: pointAt(BOX.leftEye),
      rightEye: pointAt(BOX.rightEye),
    };
  });
}

/** Several anchors see each face, and their mean is steadier than the most confident alone. */
function mergeOverlapping(detections: Detection[]): Square[] {
  const groups: [Detection, ...Detection[]][] = [];
  for (const detection of detections.toSorted(
    (first, second) => second.confidence - first.confidence,
  )) {
    const group = groups.find(([best]) => distance(best.centre, detection.centre) < best.side / 2);
    if (group) {
      group.push(detection);
    } else {
      groups.push([detection]);
    }
  }
  return groups.map(group => ({
    centre: centroid(group.map(({ centre }) => centre)),
    side: group.reduce((sum, { side }) => sum + side, 0) / group.length,
    angle: direction(
      centroid(group.map(({ leftEye }) => leftEye)),
      centroid(group.map(({ rightEye }) => rightEye)),
    ),
  }));
}

/** A box for each likely face, levelled by its eyes; the one nearest the centre comes first. */
export function detectFaces(detector: GraphModel, picture: Picture): Square[] {
  const centre = { x: picture.width / 2, y: picture.height / 2 };
  const frame = { centre, side: Math.max(picture.width, picture.height), angle: 0 };
  return mergeOverlapping(runBlazeFace(detector, picture, frame)).sort(
    (first, second) => distance(first.centre, centre) - distance(second.centre, centre),
  );
}

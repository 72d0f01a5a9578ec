export interface Point {
  x: number;
  y: number;
}

/** A square region of a picture, turned by `angle` radians about its centre. */
export interface Square {
  centre: Point;
  side: number;
  angle: number;
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function direction(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function centroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Where a point of the square, from (0, 0) at its top left to (1, 1), lies in the picture. */
export function toPicture({ centre, side, angle }: Square, point: Point): Point {
  const across = (point.x - 0.5) * side;
  const down = (point.y - 0.5) * side;
  return {
    x: centre.x + across * Math.cos(angle) - down * Math.sin(angle),
    y: centre.y + across * Math.sin(angle) + down * Math.cos(angle),
  };
}

/** The square that brings each pair of points closest together, by least squares. */
export function fitSquare(pairs: { inSquare: Point; inPicture: Point }[]): Square {
  const squareMean = centroid(pairs.map(({ inSquare }) => inSquare));
  const pictureMean = centroid(pairs.map(({ inPicture }) => inPicture));
  let dot = 0;
  let cross = 0;
  let spread = 0;
  for (const { inSquare, inPicture } of pairs) {
    const from = { x: inSquare.x - squareMean.x, y: inSquare.y - squareMean.y };
    const to = { x: inPicture.x - pictureMean.x, y: inPicture.y - pictureMean.y };
    dot += from.x * to.x + from.y * to.y;
    cross += from.x * to.y - from.y * to.x;
    spread += from.x ** 2 + from.y ** 2;
  }
  const aboutMean = {
    centre: pictureMean,
    side: Math.hypot(dot, cross) / spread,
    angle: Math.atan2(cross, dot),
  };
  return {
    ...aboutMean,
    centre: toPicture(aboutMean, { x: 1 - squareMean.x, y: 1 - squareMean.y }),
  };
}

import fc from 'fast-check';
import { distance, fitSquare, toPicture } from './geometry';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const squares = fc.record({
  centre: fc.record({ x: between(0, 640), y: between(0, 640) }),
  side: between(10, 640),
  angle: between(-3, 3),
});
const LANDMARKS = [
  { x: 0.3, y: 0.4 },
  { x: 0.6, y: 0.4 },
  { x: 0.5, y: 0.9 },
];

it('recovers any square from where its landmarks fall', () => {
  fc.assert(
    fc.property(squares, square => {
      const fitted = fitSquare(
        LANDMARKS.map(inSquare => ({ inSquare, inPicture: toPicture(square, inSquare) })),
      );
      expect(distance(fitted.centre, square.centre)).toBeCloseTo(0);
      expect(fitted.side).toBeCloseTo(square.side);
      expect(fitted.angle).toBeCloseTo(square.angle);
    }),
    { seed: 1 },
  );
});

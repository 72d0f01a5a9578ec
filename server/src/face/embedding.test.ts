import { packEmbedding, scoreEmbeddings } from './embedding';

const atCosine = (cosine: number) =>
  packEmbedding(Float32Array.of(cosine, Math.sqrt(1 - cosine ** 2)));

it.each([
  [-1, 0],
  [0, 0],
  [0.25, 0.4],
  [0.5, 0.8],
  [0.75, 0.9],
  [1, 1],
])('scores a cosine of %d as %d', (cosine, score) => {
  expect(scoreEmbeddings(atCosine(1), atCosine(cosine))).toBe(score);
});

it("refuses another model's embedding", () => {
  expect(() => scoreEmbeddings(atCosine(1), packEmbedding(Float32Array.of(1)))).toThrow(
    'different models',
  );
});

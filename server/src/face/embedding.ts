const VALUE_BYTES = Float32Array.BYTES_PER_ELEMENT;

/** MobileFaceNet tells people apart at this cosine, so it is what the pass mark stands for. */
const CALIBRATION = { cosine: 0.5, score: 0.8 };

/** Embeddings are stored, so their byte order is fixed. */
export function packEmbedding(unitVector: Float32Array): Buffer {
  const embedding = Buffer.alloc(unitVector.byteLength);
  unitVector.forEach((value, index) => embedding.writeFloatLE(value, index * VALUE_BYTES));
  return embedding;
}

/** The cosine of two embeddings, on straight lines through (0, 0), the calibration and (1, 1). */
export function scoreEmbeddings(first: Buffer, second: Buffer): number {
  if (first.length !== second.length) {
    throw new Error('These face embeddings come from different models');
  }
  let cosine = 0;
  for (let offset = 0; offset < first.length; offset += VALUE_BYTES) {
    cosine += first.readFloatLE(offset) * second.readFloatLE(offset);
  }
  return cosine < CALIBRATION.cosine
    ? Math.max(0, (cosine / CALIBRATION.cosine) * CALIBRATION.score)
    : Math.min(1, 1 - ((1 - cosine) / (1 - CALIBRATION.cosine)) * (1 - CALIBRATION.score));
}

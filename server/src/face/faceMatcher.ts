export type PhotoProblem = 'unreadable_photo' | 'photo_too_large' | 'no_face' | 'several_faces';

/** `jpeg` is upright, re-encoded without metadata, and at most 640 px a side. */
export type FaceReading = { problem: PhotoProblem } | { jpeg: Buffer; embedding: Buffer };

export interface FaceMatcher {
  /** Rejects when the queue is full or the worker failed: an outage, not a verdict. */
  read(photo: Uint8Array): Promise<FaceReading>;
  /** 0 to 1; the pass mark is 0.80. */
  score(first: Buffer, second: Buffer): number;
  close(): Promise<void>;
}

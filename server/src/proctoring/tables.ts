import type { Generated } from 'kysely';

export interface ProctoringTables {
  profilePhotos: {
    id: Generated<string>;
    userId: string;
    jpeg: Buffer;
    embedding: Buffer;
    createdAt: Date;
    firstRegisteredAt: Date | null;
  };
  faceCaptures: {
    id: Generated<number>;
    attemptId: string;
    deviceId: string;
    profilePhotoId: string;
    jpeg: Buffer;
    score: number;
    capturedAt: Date;
  };
}

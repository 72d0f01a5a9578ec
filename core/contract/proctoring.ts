import { z } from 'zod';
import { CODE_LENGTH } from '../rules/limits';
import { userSchema } from './accounts';
import { fromDeviceSchema } from './attempts';
import { idSchema, instantSchema } from './fields';
import { testSettingsSchema } from './paper';
import type { Route } from './route';

export const PROCTOR_LOCKED_MESSAGE =
  'This attempt is locked after too many wrong codes. Contact the admin to unlock it.';
export const FACE_LOCKED_MESSAGE = 'Verification failed – contact your institution';
export const PHOTO_REQUIRED_MESSAGE = 'Register a profile photo first';

export const proctorCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, '').toUpperCase())
  .regex(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`), `Use ${CODE_LENGTH} letters or digits`);

const countedCheckSchema = z.object({ passedAt: instantSchema.nullable(), attemptsLeft: z.int() });

/** Where one device stands. */
const checksSchema = z.object({
  camera: z.object({ passedAt: instantSchema.nullable() }),
  proctor: countedCheckSchema,
  face: countedCheckSchema,
});
export type Checks = z.infer<typeof checksSchema>;

const photoSchema = z.base64('That photo could not be read. Take it again.');

const proctoredTestSchema = testSettingsSchema.extend({ id: idSchema, candidateCount: z.int() });
export type ProctoredTest = z.infer<typeof proctoredTestSchema>;

export const proctoringRoutes = {
  profilePhoto: {
    method: 'GET',
    path: '/me/photo',
    access: ['candidate'],
    reply: z.object({ photo: z.string().nullable() }),
  },
  saveProfilePhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: ['candidate'],
    size: 'photo',
    body: z.object({ photo: photoSchema }),
    reply: userSchema,
  },
  checks: {
    method: 'GET',
    path: '/attempts/:attemptId/checks',
    access: ['candidate'],
    body: fromDeviceSchema,
    reply: checksSchema,
  },
  confirmCamera: {
    method: 'POST',
    path: '/attempts/:attemptId/camera',
    access: ['candidate'],
    body: fromDeviceSchema,
    reply: checksSchema,
  },
  /** Refuses with `wrong_code` and its `attemptsLeft`, and from the fifth failure `proctor_locked`. */
  verifyProctor: {
    method: 'POST',
    path: '/attempts/:attemptId/proctor',
    access: ['candidate'],
    body: fromDeviceSchema.extend({ code: proctorCodeSchema }),
    reply: checksSchema,
  },
  /** A mismatch is a reply, and uses a try. No refusal uses one. */
  verifyFace: {
    method: 'POST',
    path: '/attempts/:attemptId/face',
    access: ['candidate'],
    size: 'photo',
    body: fromDeviceSchema.extend({ photo: photoSchema }),
    reply: z.object({ score: z.number(), passed: z.boolean(), checks: checksSchema }),
  },
  proctoredTests: {
    method: 'GET',
    path: '/proctor/tests',
    access: ['proctor'],
    reply: z.object({ tests: z.array(proctoredTestSchema) }),
  },
} as const satisfies Record<string, Route>;

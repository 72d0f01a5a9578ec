import { z } from 'zod';
import { CODE_LENGTH } from '../rules/limits';
import { fromDeviceSchema } from './attempts';
import { instantSchema } from './fields';
import type { Route } from './route';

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

export const proctoringRoutes = {
  /** Refuses with `wrong_code` and its `attemptsLeft`, and from the fifth failure `proctor_locked`. */
  verifyProctor: {
    method: 'POST',
    path: '/attempts/:attemptId/proctor',
    access: ['candidate'],
    body: fromDeviceSchema.extend({ code: proctorCodeSchema }),
    reply: checksSchema,
  },
  verifyFace: {
    method: 'POST',
    path: '/attempts/:attemptId/face',
    access: ['candidate'],
    size: 'photo',
    body: fromDeviceSchema.extend({ photo: z.base64() }),
    reply: z.object({ score: z.number(), passed: z.boolean(), checks: checksSchema }),
  },
} as const satisfies Record<string, Route>;

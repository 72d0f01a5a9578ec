import type { TestSettings } from '../contract';
import { CHECK_LIFETIME_MS } from './limits';

const CHECKS_IN_ORDER = ['camera', 'proctor', 'face'] as const;
export type Check = (typeof CHECKS_IN_ORDER)[number];

type Requirements = Pick<TestSettings, 'cameraRequired' | 'proctorRequired' | 'faceCheckRequired'>;

export function requiredChecks(test: Requirements): Check[] {
  const required = {
    camera: test.cameraRequired,
    proctor: test.proctorRequired,
    face: test.faceCheckRequired,
  };
  return CHECKS_IN_ORDER.filter(check => required[check]);
}

/** The required checks that one device has not passed, or passed too long ago. */
export function outstandingChecks(
  test: Requirements,
  passedAt: Record<Check, number | null>,
  now: number,
): Check[] {
  return requiredChecks(test).filter(check => {
    const instant = passedAt[check];
    return instant === null || now - instant > CHECK_LIFETIME_MS;
  });
}

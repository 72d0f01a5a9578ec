import type { ReactElement } from 'react';
import { CHECK_LIFETIME_MS, MINUTE_MS } from '../../../../core/rules/limits';
import { formatTime } from '../../../../core/text/time';
import { Fetched } from '../../../components/organisms/Fetched';
import { useUser } from '../../../hooks/useUser';
import type { Checklist } from '../hooks/useChecklist';
import type { Reveal } from '../hooks/useFollowSteps';
import { CameraStep } from './CameraStep';
import { FaceStep } from './FaceStep';
import { ProctorStep } from './ProctorStep';
import { Step } from './Step';

const STEPS = {
  camera: {
    title: 'Camera preview',
    instruction: 'Show yourself and your surroundings',
    verdict: 'Confirmed',
    Body: CameraStep,
  },
  proctor: {
    title: 'Proctor Entry',
    instruction: 'Your proctor enters a code on this phone',
    verdict: 'Code verified',
    Body: ProctorStep,
  },
  face: {
    title: 'Face verification',
    instruction: 'Match your face to your profile photo',
    verdict: 'Identity confirmed',
    Body: FaceStep,
  },
};

const LAPSED = `Checks last ${CHECK_LIFETIME_MS / MINUTE_MS} minutes, so please repeat this one`;

interface StepsProps {
  checklist: Checklist;
  isOpen: boolean;
  reveal: Reveal;
}

export function Steps({ checklist, isOpen, reveal }: StepsProps): ReactElement {
  const { attemptId, required, outstanding, checks, camera } = checklist;
  const { profilePhotoRef } = useUser();
  // A missing photo is shown at once, and not only after the proctor has been.
  const needsPhoto = outstanding.includes('face') && !profilePhotoRef;
  const current = isOpen && outstanding[0];
  return (
    <Fetched query={checks} what="your checks">
      {standing =>
        required.map((check, index) => {
          const { title, instruction, verdict, Body } = STEPS[check];
          const { passedAt } = standing[check];
          const step = { title, reveal, number: index + 1 };
          const lacksPermission = check === 'camera' && !camera.isPermitted;
          return passedAt === null || outstanding.includes(check) ? (
            <Step
              key={check}
              {...step}
              status={check === current || (check === 'face' && needsPhoto) ? 'current' : 'waiting'}
              caption={passedAt === null || lacksPermission ? instruction : LAPSED}
            >
              <Body attemptId={attemptId} camera={camera} checks={standing} />
            </Step>
          ) : (
            <Step
              key={check}
              {...step}
              status="passed"
              caption={`${verdict} at ${formatTime(passedAt)}`}
            />
          );
        })
      }
    </Fetched>
  );
}

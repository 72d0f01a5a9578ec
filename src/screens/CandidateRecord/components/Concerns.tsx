import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ScanFace from 'lucide-react-native/icons/scan-face';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { CandidateRecord, FlagKind } from '../../../../core/contract';
import { FLAG_WORDS } from '../../../../core/text/oversightWords';
import { counted } from '../../../../core/text/words';
import { Notice } from '../../../components/molecules/Notice';
import { ActionButton } from './ActionButton';
import { ConcernCard } from './ConcernCard';
import { FaceCard } from './FaceCard';
import { LatecomersCard } from './LatecomersCard';

const FLAGS_WITH_A_CARD: FlagKind[] = ['late_answers', 'answers_after_hand_in'];

/** Whatever about this attempt the admin should settle or know. */
export function Concerns({ record }: { record: CandidateRecord }): ReactElement {
  const { attemptId, needs, lastCaptureId } = record;
  const flags = record.flags.filter(flag => !FLAGS_WITH_A_CARD.includes(flag));
  return (
    <>
      {flags.length > 0 && (
        <Notice
          icon={Flag}
          title="Flagged"
          message={flags.map(flag => FLAG_WORDS[flag]).join('\n')}
        />
      )}
      {needs.includes('proctor_locked') && (
        <ConcernCard
          icon={Lock}
          tone="danger"
          title="Locked out"
          message={`A wrong proctor code was entered ${record.proctorFailCount} times. After a reset the proctor can enter it again.`}
          actions={
            <ActionButton
              attemptId={attemptId}
              request={{ action: 'reset_proctor' }}
              label="Reset proctor tries"
            />
          }
        />
      )}
      {needs.includes('unconfirmed') && (
        <ConcernCard
          icon={Mail}
          tone="warning"
          title="Address not confirmed"
          message="They see no tests until they enter the mailed code, or you confirm the address for them."
          actions={
            <ActionButton
              attemptId={attemptId}
              request={{ action: 'confirm_email' }}
              label="Confirm address"
              question={{
                title: 'Confirm this address?',
                message: `Whoever registered ${record.email} will get its tests. Check that the candidate is signed in to that account.`,
                confirmLabel: 'Confirm',
              }}
            />
          }
        />
      )}
      {needs.includes('abandoned') && (
        <ConcernCard
          icon={WifiOff}
          tone="warning"
          title="Time is up"
          message="Their phone has not handed the test in, so they have no result yet. It may still hold answers."
          actions={
            <ActionButton
              attemptId={attemptId}
              request={{ action: 'hand_in' }}
              label="Hand in for them"
              question={{
                title: 'Hand in this attempt?',
                message: `It is scored on the ${counted(record.answered, 'answer')} received. Any that arrive afterwards count only if you say so.`,
                confirmLabel: 'Hand in',
              }}
            />
          }
        />
      )}
      {record.latecomers.map(latecomers => (
        <LatecomersCard key={latecomers.arrival} record={record} latecomers={latecomers} />
      ))}
      {lastCaptureId !== null && <FaceCard record={record} captureId={lastCaptureId} />}
      {record.mayWaiveFace && (
        <ConcernCard
          icon={ScanFace}
          tone={lastCaptureId === null ? 'info' : 'neutral'}
          title={lastCaptureId === null ? 'No face check yet' : 'If they need another face check'}
          message="If the camera cannot find their face, have a proctor check who they are and excuse them."
          actions={
            <ActionButton
              attemptId={attemptId}
              request={{ action: 'waive_face' }}
              label="Excuse the face check"
              variant="outlined"
              question={{
                title: 'Excuse the face check?',
                message:
                  'For 30 minutes, one phone signed in to this account can start without it.',
                confirmLabel: 'Excuse',
              }}
            />
          }
        />
      )}
    </>
  );
}

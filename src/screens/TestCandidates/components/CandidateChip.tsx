import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ScanFace from 'lucide-react-native/icons/scan-face';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import type { Candidate, Need } from '../../../../core/contract';
import { STATUS_WORDS } from '../../../../core/text/oversightWords';
import { formatNumber } from '../../../../core/text/words';
import { Chip } from '../../../components/atoms/Chip';

const NEED_CHIPS: Record<Need, ComponentProps<typeof Chip>> = {
  proctor_locked: { label: 'Locked', tone: 'danger', icon: Lock },
  face_locked: { label: 'Face check', tone: 'warning', icon: ScanFace },
  unconfirmed: { label: 'Address', tone: 'warning', icon: Mail },
  late_answers: { label: 'Late', tone: 'warning', icon: Clock },
  answers_after_hand_in: { label: 'Late', tone: 'warning', icon: Clock },
  abandoned: { label: 'Hand in', tone: 'warning', icon: WifiOff },
};

interface CandidateChipProps {
  candidate: Candidate;
  totalMarks: number;
}

/** The most urgent need, or else the score, or else how far the candidate has got. */
export function CandidateChip({ candidate, totalMarks }: CandidateChipProps): ReactElement {
  const { needs, score, status, gradingPending } = candidate;
  if (needs[0]) {
    return <Chip {...NEED_CHIPS[needs[0]]} />;
  }
  if (score !== null) {
    return (
      <Chip
        label={`${formatNumber(score)} / ${totalMarks}`}
        tone={gradingPending ? 'note' : 'success'}
      />
    );
  }
  return <Chip label={STATUS_WORDS[status]} tone={status === 'in_progress' ? 'info' : 'neutral'} />;
}

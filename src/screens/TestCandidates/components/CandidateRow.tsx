import type { ReactElement } from 'react';
import type { Candidate, Need, TestTotals } from '../../../../core/contract';
import { FACE_TRIES, PROCTOR_TRIES } from '../../../../core/rules/limits';
import {
  FLAG_WORDS,
  STATUS_WORDS,
  formatRoughDuration,
  nameOf,
} from '../../../../core/text/oversightWords';
import { formatDayAndTime } from '../../../../core/text/time';
import { counted } from '../../../../core/text/words';
import { Avatar } from '../../../components/atoms/Avatar';
import { ListRow } from '../../../components/molecules/ListRow';
import { useServerTime } from '../../../hooks/useServerTime';
import { useStack } from '../../../navigation/stack';
import { CandidateChip } from './CandidateChip';

const NEED_WORDS: Record<Need, string> = {
  proctor_locked: `${PROCTOR_TRIES} wrong proctor codes`,
  face_locked: `${FACE_TRIES} failed captures`,
  unconfirmed: 'E-mail not confirmed',
  late_answers: FLAG_WORDS.late_answers,
  answers_after_hand_in: FLAG_WORDS.answers_after_hand_in,
  abandoned: 'Time is up, not handed in',
};

function describeProgress(candidate: Candidate, test: TestTotals, now: number): string {
  const { status, submittedAt, lastContactAt, answered } = candidate;
  if (submittedAt !== null) {
    return `${STATUS_WORDS[status]} ${formatDayAndTime(submittedAt, now).replace('Today, ', '')}`;
  }
  if (lastContactAt !== null) {
    return `${answered}/${test.questionCount} · seen ${formatRoughDuration(now - lastContactAt)} ago`;
  }
  return candidate.displayName && candidate.email;
}

function summarise(candidate: Candidate, test: TestTotals, now: number): string {
  const { needs, flags, gradingPending } = candidate;
  if (needs[0]) {
    return NEED_WORDS[needs[0]];
  }
  return [
    describeProgress(candidate, test, now),
    gradingPending && 'to grade',
    flags.length > 0 && counted(flags.length, 'flag'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface CandidateRowProps {
  candidate: Candidate;
  test: TestTotals;
}

export function CandidateRow({ candidate, test }: CandidateRowProps): ReactElement {
  const stack = useStack();
  const summary = useServerTime(now => summarise(candidate, test, now));
  return (
    <ListRow
      title={nameOf(candidate)}
      subtitle={summary || undefined}
      leading={<Avatar name={nameOf(candidate)} />}
      trailing={<CandidateChip candidate={candidate} totalMarks={test.totalMarks} />}
      onPress={() => stack.navigate('CandidateRecord', { attemptId: candidate.attemptId })}
    />
  );
}

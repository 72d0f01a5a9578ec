import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import type { CandidateRecord, Latecomers } from '../../../../core/contract';
import { FLAG_WORDS, formatRoughDuration } from '../../../../core/text/oversightWords';
import { formatNumber } from '../../../../core/text/words';
import { StatTile, StatTiles } from '../../../components/atoms/StatTile';
import { ActionButton } from './ActionButton';
import { ConcernCard } from './ConcernCard';

const KINDS = {
  late: { flag: 'late_answers', after: 'time ran out' },
  after_hand_in: { flag: 'answers_after_hand_in', after: 'the score could be seen' },
} as const;

interface LatecomersCardProps {
  record: CandidateRecord;
  latecomers: Latecomers;
}

export function LatecomersCard({ record, latecomers }: LatecomersCardProps): ReactElement {
  const { attemptId } = record;
  const { arrival, questionNumbers, delayMs, counted, scoreWith, scoreWithout } = latecomers;
  const { flag, after } = KINDS[arrival];
  const undecided = record.needs.includes(flag);
  const questions = `${questionNumbers.length === 1 ? 'question' : 'questions'} ${questionNumbers.join(', ')}`;
  const standing = `They ${counted ? 'count' : 'do not count'}${undecided ? ' unless you decide otherwise' : ''}.`;
  return (
    <ConcernCard
      icon={Clock}
      tone={undecided ? 'warning' : 'neutral'}
      title={FLAG_WORDS[flag]}
      message={`Answers to ${questions} arrived up to ${formatRoughDuration(delayMs)} after ${after}. ${standing}`}
      actions={
        <>
          {(undecided || counted) && (
            <ActionButton
              attemptId={attemptId}
              request={{ action: `discount_${arrival}` }}
              label="Discount them"
              variant="outlined"
            />
          )}
          {(undecided || !counted) && (
            <ActionButton
              attemptId={attemptId}
              request={{ action: `count_${arrival}`, lastArrivedAt: latecomers.lastArrivedAt }}
              label="Count them"
              variant="outlined"
            />
          )}
        </>
      }
    >
      <StatTiles>
        <StatTile
          value={formatNumber(scoreWithout)}
          label="Score without"
          tone={counted ? 'neutral' : 'success'}
        />
        <StatTile
          value={formatNumber(scoreWith)}
          label="Score with"
          tone={counted ? 'success' : 'neutral'}
        />
      </StatTiles>
    </ConcernCard>
  );
}

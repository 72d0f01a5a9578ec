import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { PROCTOR_LOCKED_MESSAGE } from '../../../../core/contract';
import { Button } from '../../../components/atoms/Button';
import { Notice } from '../../../components/molecules/Notice';
import { useStack } from '../../../navigation/stack';
import type { StepBodyProps } from '../hooks/useChecklist';

export function ProctorStep({ attemptId, checks }: StepBodyProps): ReactElement {
  const stack = useStack();
  return checks.proctor.attemptsLeft === 0 ? (
    <Notice tone="danger" icon={Lock} message={PROCTOR_LOCKED_MESSAGE} />
  ) : (
    <Button
      label="Enter proctor code"
      icon={KeyRound}
      onPress={() => stack.navigate('ProctorEntry', { attemptId })}
    />
  );
}

import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNotify } from '../../context/ToastContext';
import { useExamDesk } from '../../hooks/useUser';
import { useStack, type ScreenProps } from '../../navigation/stack';
import { stageOf } from '../../services/attempt/selectors';
import { Answering } from './components/Answering';
import { HandingIn } from './components/HandingIn';
import type { SittingProps } from './useSitting';

export function ExamScreen({ route }: ScreenProps<'Exam'>): ReactNode {
  const sitting = useExamDesk().sitting(route.params.attemptId);
  return sitting && <Exam sitting={sitting} />;
}

function Exam({ sitting }: SittingProps): ReactElement {
  const stack = useStack();
  const notify = useNotify();
  const stage = useStore(sitting.state, stageOf);

  usePreventRemove(stage === 'answering', () =>
    notify('Your test is still running. Submit it to leave.', 'info'),
  );
  useEffect(() => {
    if (stage === 'done') {
      stack.replace('Results', { attemptId: sitting.attemptId });
    }
  }, [stage, stack, sitting]);

  return stage === 'answering' ? <Answering sitting={sitting} /> : <HandingIn sitting={sitting} />;
}

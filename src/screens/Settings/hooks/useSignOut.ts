import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { counted } from '../../../../core/text/words';
import { useServices } from '../../../context/AppContext';
import { useExamDesk } from '../../../hooks/useUser';
import { isAnyAnswering } from '../../../services/attempt/selectors';
import { signOut } from '../../../services/signOut';

interface SigningOut {
  /** What signing out would interrupt, or empty. */
  warning: string;
  confirm(): void;
  busy: boolean;
  error: Error | null;
}

export function useSignOut(): SigningOut {
  const services = useServices();
  const desk = useExamDesk();
  const stages = useStore(desk.state, state => state.stages);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signOut(services, services.ports.time),
  });

  const { answers, handIns } = desk.unsent();
  const unsent = [
    answers && counted(answers, 'answer'),
    handIns && counted(handIns, 'finished test'),
  ]
    .filter(Boolean)
    .join(' and ');
  const warnings = [
    isAnyAnswering(stages) && 'You have a test in progress, and its timer keeps running.',
    unsent &&
      `This device has ${unsent} still to send. Nothing is erased, but sending stops until you sign in here again.`,
  ];

  return {
    warning: warnings.filter(Boolean).join(' '),
    confirm: () => mutate(),
    busy: isPending,
    error,
  };
}

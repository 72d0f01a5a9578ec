import { use } from 'react';
import type { User } from '../../core/contract';
import { useServices } from '../context/AppContext';
import { SignedInContext } from '../context/SignedInContext';
import type { ExamDesk } from '../services/attempt/examDesk';

export function useUser(): User {
  const user = use(SignedInContext);
  if (!user) {
    throw new Error('This screen is only for someone who is signed in');
  }
  return user;
}

export function useExamDesk(): ExamDesk {
  return useServices().deskOf(useUser().id);
}

import type { InitialState } from '@react-navigation/native';
import type { User } from '../../core/contract';
import type { ExamDesk } from '../services/attempt/examDesk';

/** A running exam comes first, then a missing photo. Otherwise the role's home will do. */
export function firstScreensOf(
  user: User,
  desk: ExamDesk,
  justSignedIn: boolean,
): InitialState | undefined {
  if (user.role !== 'candidate') {
    return undefined;
  }
  const { stages } = desk.state.getState();
  const attemptId = Object.keys(stages).find(id => stages[id] === 'answering');
  if (attemptId) {
    return { routes: [{ name: 'MyTests' }, { name: 'Exam', params: { attemptId } }] };
  }
  if (justSignedIn && !user.profilePhotoRef) {
    return { routes: [{ name: 'MyTests' }, { name: 'ProfilePhoto', params: { canWait: true } }] };
  }
  return undefined;
}

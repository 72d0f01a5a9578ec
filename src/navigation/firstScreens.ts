import type { InitialState } from '@react-navigation/native';
import type { User } from '../../core/contract';
import type { ExamDesk } from '../services/attempt/examDesk';

/** A running exam comes first, then one waiting to be sent, then a missing photo. */
export function firstScreensOf(
  user: User,
  desk: ExamDesk,
  justSignedIn: boolean,
): InitialState | undefined {
  if (user.role !== 'candidate') {
    return undefined;
  }
  const { stages } = desk.state.getState();
  const attemptId =
    Object.keys(stages).find(id => stages[id] === 'answering') ??
    Object.keys(stages).find(id => stages[id] === 'handing_in');
  if (attemptId) {
    return { routes: [{ name: 'MyTests' }, { name: 'Exam', params: { attemptId } }] };
  }
  if (justSignedIn && !user.profilePhotoRef) {
    return { routes: [{ name: 'MyTests' }, { name: 'ProfilePhoto', params: { canWait: true } }] };
  }
  return undefined;
}

import type { SessionKeeper } from '../sessionKeeper';
import { ExamDesk } from './examDesk';
import type { EngineDependencies } from './types';

/**
 * Gives each user their own desk, and closes it when they are no longer signed in.
 * A desk outlives its session, so that even an answer the disk refused is there on return.
 */
export function keepDesks(
  dependencies: EngineDependencies,
  sessions: SessionKeeper,
): (userId: string) => ExamDesk {
  const desks = new Map<string, ExamDesk>();

  sessions.state.subscribe(({ session }, { session: previous }) => {
    if (previous && previous.user.id !== session?.user.id) {
      desks.get(previous.user.id)?.close();
    }
  });

  return userId => {
    const desk = desks.get(userId) ?? new ExamDesk(dependencies, userId);
    desks.set(userId, desk);
    return desk;
  };
}

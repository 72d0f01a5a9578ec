import { randomUUID } from 'node:crypto';
import { ApiError, PROCTOR_LOCKED_MESSAGE } from '../../core/contract';
import type { ErrorCode } from '../../core/contract';
import type { FakeHandlers, FakeUser, Records } from './records';

const INSTITUTION_ID = randomUUID();

export function refuse(code: ErrorCode, details = {}): never {
  throw new ApiError(
    code,
    code === 'proctor_locked' ? PROCTOR_LOCKED_MESSAGE : `The fake refused: ${code}`,
    details,
  );
}

export function addUser(
  records: Records,
  details: Pick<FakeUser, 'email' | 'password'> & Partial<FakeUser>,
) {
  const user: FakeUser = {
    id: randomUUID(),
    institutionId: INSTITUTION_ID,
    role: 'candidate',
    displayName: '',
    emailConfirmed: false,
    profilePhotoRef: null,
    themePref: 'system',
    deletionRequestedAt: null,
    ...details,
  };
  records.users.push(user);
  return user;
}

function openSession(records: Records, user: FakeUser) {
  const session = {
    user,
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
    sessionSecret: randomUUID(),
  };
  records.sessions.push(session);
  return session;
}

export const accountHandlers: FakeHandlers = {
  time: () => ({}),
  me: ({ user }) => user,
  requestDeletion: ({ user, now }) =>
    Object.assign(user, { deletionRequestedAt: user.deletionRequestedAt ?? now }),
  saveProfilePhoto: ({ user, body }) =>
    Object.assign(user, body, { profilePhotoRef: randomUUID() }),

  register: ({ records, body }) =>
    records.users.some(({ email }) => email === body.email)
      ? refuse('email_taken')
      : openSession(records, addUser(records, body)),

  login({ records, body }) {
    const user = records.users.find(
      ({ email, password }) => email === body.email && password === body.password,
    );
    return user ? openSession(records, user) : refuse('wrong_credentials');
  },

  refresh({ records, body }) {
    const session =
      records.sessions.find(({ refreshToken }) => refreshToken === body.refreshToken) ??
      refuse('unauthenticated');
    return Object.assign(session, { accessToken: randomUUID(), refreshToken: randomUUID() });
  },
};

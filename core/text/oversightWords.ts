import type { AdminAction, CandidateStatus, FlagKind, Person, SessionEvent } from '../contract';
import { counted } from './words';

export const STATUS_WORDS: Record<CandidateStatus, string> = {
  unregistered: 'Not registered',
  not_started: 'Not started',
  checks_passed: 'Ready',
  in_progress: 'Writing',
  submitted: 'Submitted',
  auto_submitted: 'Auto-submitted',
  abandoned: 'Not handed in',
  absent: 'Absent',
};

export const FLAG_WORDS: Record<FlagKind, string> = {
  late_answers: 'Answers arrived late',
  answers_after_hand_in: 'Answers arrived after the hand-in',
  second_device: 'Carried on from another phone',
  clock_jump: 'The phone’s clock jumped',
  photo_replaced: 'Profile photo was replaced after the test was assigned',
  photo_recent: 'Profile photo was added within an hour of starting',
};

export const EVENT_WORDS: Record<SessionEvent, string> = {
  camera_on: 'Camera switched on',
  camera_off: 'Camera switched off',
  app_background: 'Left the app',
  reconnect: 'Came back online',
  submit: 'Submitted the test',
  face_pass: 'Face matched the profile photo',
  face_fail: 'Face did not match the profile photo',
  proctor_ok: 'Proctor code accepted',
  proctor_fail: 'Wrong proctor code entered',
};

export const ACTION_WORDS: Record<AdminAction, string> = {
  reset_proctor: 'Proctor code tries reset',
  reset_face: 'Face check tries reset',
  waive_face: 'Face check excused',
  admit_face: 'Admitted after comparing photos',
  confirm_email: 'E-mail address confirmed',
  count_late: 'Late answers counted',
  discount_late: 'Late answers discounted',
  count_after_hand_in: 'Answers after the hand-in counted',
  discount_after_hand_in: 'Answers after the hand-in discounted',
  hand_in: 'Handed in for the candidate',
};

export function nameOf({ displayName, email }: Person): string {
  return displayName || email;
}

/** "4 s", "9 min", "3 h" or "2 days". */
export function formatRoughDuration(milliseconds: number): string {
  const seconds = Math.max(Math.floor(milliseconds / 1000), 1);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (hours >= 24) {
    return counted(Math.floor(hours / 24), 'day');
  }
  if (hours > 0) {
    return `${hours} h`;
  }
  return minutes > 0 ? `${minutes} min` : `${seconds} s`;
}

export function byAdmin(adminName: string | null): string {
  return `by ${adminName ?? 'a former admin'}`;
}

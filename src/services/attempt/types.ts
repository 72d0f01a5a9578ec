import type { Result, Revision } from '../../../core/contract';
import type { Phase } from '../../../core/rules/schedule';
import type { Connection } from '../api/connect';
import type { Ports } from '../ports';

export interface EngineDependencies extends Pick<Connection, 'api' | 'clock' | 'newId'> {
  ports: Pick<
    Ports,
    'storage' | 'time' | 'network' | 'lifecycle' | 'wakeLock' | 'foregroundService'
  >;
  deviceId: string;
}

export interface Answer {
  revision: Revision;
  /** Leaves `unsent` only on the server's receipt for this very revision. */
  delivery: 'unsent' | 'synced' | 'refused';
}

export interface Tally {
  answered: number;
  marked: number;
  unsent: number;
  /** The first question whose last change the server would not take. */
  firstRefusedId?: string;
}

export interface HandIn {
  auto: boolean;
  submittedAt: number;
  otherDeviceGone?: boolean;
}

export type SittingStage = 'answering' | 'handing_in' | 'done';

export interface SittingState {
  currentQuestionId: string;
  /** By question id. An entry keeps its identity until that answer changes. */
  answers: Record<string, Answer>;
  /** Counted once for each change, however many parts of the screen show it. */
  tally: Tally;
  /** By section id. */
  sectionPhases: Record<string, Phase>;
  /** Set once input has locked for good. */
  handIn: HandIn | null;
  /** Set once the server has acknowledged the hand-in. */
  result: Result | null;
  /** The network is down, or a call is slow or has failed. */
  offline: boolean;
  /** Why the server will not take the answers, where waiting alone won't help. */
  refusal: string | null;
  /** Time is up, and the device that the candidate moved to has yet to hand in. */
  awaitsOtherDevice: boolean;
  /** The latest write to this device failed. It is tried again each second. */
  storageFailed: boolean;
}

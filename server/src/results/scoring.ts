import type { Attempt } from '../attempts/attempts';
import type { Context } from '../services';

/** Scores a closed attempt from what is stored, replacing any earlier result. Needs its lock. */
export declare function scoreAttempt(context: Context, attempt: Attempt): Promise<void>;

import type { AssignedTest, Result } from '../../../core/contract';
import type { Attempt } from '../attempts/attempts';
import type { Context } from '../services';

export declare function readResult(context: Context, attempt: Attempt): Promise<Result>;

/** By attempt id, for each attempt that the user has handed in. */
export declare function readHeadlines(
  context: Context,
  userId: string,
): Promise<Map<string, AssignedTest['result']>>;

import { routes } from '../../../core/contract';
import { findAttempt } from '../attempts/attempts';
import { serve } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { readResult } from './reading';

export const resultHandlers: Handler[] = [
  serve(routes.result, async call =>
    readResult(call, await findAttempt(call, call.params.attemptId)),
  ),
];

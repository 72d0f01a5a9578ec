import { routes } from '../../../core/contract';
import { bulkyWrite, serve, write } from '../transport/handler';
import type { Handler } from '../transport/handler';
import { findAttempt, updateAttempt } from './attempts';
import { submitAttempt } from './handIn';
import { receiveLogs } from './receive';
import { saveResponses } from './save';
import { attachPaper, startAttempt } from './start';

export const attemptHandlers: Handler[] = [
  bulkyWrite(routes.start, startAttempt, attachPaper),
  { ...serve(routes.saveResponses, saveResponses), checksSession: true },
  write(routes.submit, submitAttempt),

  serve(routes.saveLogs, async call => {
    const attempt = await findAttempt(call, call.params.attemptId);
    await receiveLogs(call, attempt.id, call.body.logs);
    await updateAttempt(call, attempt, { lastContactAt: new Date(call.now) });
    return {};
  }),
];

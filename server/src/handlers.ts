import { accountHandlers } from './accounts/handlers';
import { attemptHandlers } from './attempts/handlers';
import { authoringHandlers } from './authoring/handlers';
import { oversightHandlers } from './oversight/handlers';
import { proctoringHandlers } from './proctoring/handlers';
import { resultHandlers } from './results/handlers';
import { timetableHandlers } from './timetable/handlers';
import type { Handler } from './transport/handler';

export const handlers: Handler[] = [
  ...accountHandlers,
  ...timetableHandlers,
  ...proctoringHandlers,
  ...attemptHandlers,
  ...resultHandlers,
  ...authoringHandlers,
  ...oversightHandlers,
];

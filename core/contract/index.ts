import { accountRoutes } from './accounts';
import { attemptRoutes } from './attempts';
import { authoringRoutes } from './authoring';
import { oversightRoutes } from './oversight';
import { proctoringRoutes } from './proctoring';
import { resultRoutes } from './results';
import { timetableRoutes } from './timetable';

export * from './accounts';
export * from './attempts';
export * from './authoring';
export * from './errors';
export * from './fields';
export * from './keyedPaper';
export * from './oversight';
export * from './paper';
export * from './proctoring';
export * from './results';
export * from './route';
export * from './timetable';

/** Every call of the API. The client, the server and the fake all derive from this. */
export const routes = {
  ...accountRoutes,
  ...timetableRoutes,
  ...proctoringRoutes,
  ...attemptRoutes,
  ...resultRoutes,
  ...authoringRoutes,
  ...oversightRoutes,
};

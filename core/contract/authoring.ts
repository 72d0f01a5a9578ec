import type { Route } from './route';

export const authoringRoutes = {} as const satisfies Record<string, Route>;

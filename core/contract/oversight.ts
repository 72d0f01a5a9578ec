import type { Route } from './route';

export const oversightRoutes = {} as const satisfies Record<string, Route>;

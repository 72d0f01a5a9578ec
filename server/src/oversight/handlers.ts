import type { Handler } from '../transport/handler';

export const oversightHandlers: Handler[] = [];

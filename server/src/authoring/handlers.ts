import type { Handler } from '../transport/handler';

export const authoringHandlers: Handler[] = [];

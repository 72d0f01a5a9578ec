import type { Handler } from '../transport/handler';

export const resultHandlers: Handler[] = [];

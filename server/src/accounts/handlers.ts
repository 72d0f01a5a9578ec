import type { Handler } from '../transport/handler';

export const accountHandlers: Handler[] = [];

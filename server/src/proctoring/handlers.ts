import type { Handler } from '../transport/handler';

export const proctoringHandlers: Handler[] = [];

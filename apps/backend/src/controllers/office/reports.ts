import type { Handler } from './handle';

export const reportHandlers: Handler[] = [];

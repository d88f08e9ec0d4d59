import type { Handler } from './handle';

export const adminHandlers: Handler[] = [];

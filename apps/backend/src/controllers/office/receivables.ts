import type { Handler } from './handle';

export const receivableHandlers: Handler[] = [];

import type { Handler } from './handle';

export const batchHandlers: Handler[] = [];

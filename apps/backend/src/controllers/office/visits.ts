import type { Handler } from './handle';

export const visitHandlers: Handler[] = [];

import type { Handler } from './handle';

export const sessionHandlers: Handler[] = [];

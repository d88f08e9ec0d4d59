import type { Handler } from './handle';

export const feedHandlers: Handler[] = [];

import type { Handler } from './handle';

export const layoutHandlers: Handler[] = [];

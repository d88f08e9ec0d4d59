import path from 'node:path';

import { send } from '@koa/send';
import type { Context, Middleware } from 'koa';

const DESK = '/desk/';

/** Bundlers put a hash of the content in such names, so the file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{8,}\./;

const sendIfThere = async (ctx: Context, root: string, file: string): Promise<void> => {
  const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
  try {
    await send(ctx, file, { root, index: 'index.html', setHeaders: () => ctx.set('Cache-Control', caching) });
  } catch (error) {
    // A path that is missing, malformed or outside the folder is simply not found.
    if (((error as { status?: number }).status ?? 500) >= 500) throw error;
  }
};

/** The phone app's web build at `/`, and the desk at `/desk/`, whose pages all start from one file. */
export const serveWebBuilds =
  (webFolder: string): Middleware =>
  async (ctx) => {
    if (ctx.method !== 'GET' && ctx.method !== 'HEAD') return;
    if (`${ctx.path}/` === DESK) return ctx.redirect(DESK);
    if (!ctx.path.startsWith(DESK)) return sendIfThere(ctx, path.join(webFolder, 'phone'), ctx.path);

    const file = path.extname(ctx.path) === '' ? '/' : ctx.path.slice(DESK.length - 1);
    return sendIfThere(ctx, path.join(webFolder, 'desk'), file);
  };

import type { Context } from 'koa';

import type { Download } from '../controllers/office/handle';
import { storableText } from '../db/storable';
import { asSent } from '../workers/messages';

/** Control and direction characters, and those that mean something in a path on some system. */
const UNSAFE_IN_NAME = /[\p{Cc}\p{Cf}/\\:*?"<>|]/gu;

export const sendDownload = (ctx: Context, { name, mediaType, content, inline }: Download): void => {
  ctx.attachment(storableText(name).replace(UNSAFE_IN_NAME, '_'), { type: inline ? 'inline' : 'attachment' });
  ctx.type = mediaType;
  ctx.body = asSent(content);
};

import { type Message, plainText } from './message';
import type { Coded } from './wording';

const OPENING = '{"code":';

/** A message as text, for zod, Yup and Formik, whose errors are strings: `.min(1, saying({ code: 'enter_name' }))`. */
export const saying = ({ code, params }: Message | Coded): string => JSON.stringify({ code, params });

export const isSaying = (error: string): boolean => error.startsWith(OPENING);

/** The message of a form's error. One that is worded already stays as it is. */
export const messageIn = (error: string): Coded => (isSaying(error) ? JSON.parse(error) : plainText(error));

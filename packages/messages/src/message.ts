import { CODES } from './codes';
import type { Coded, ParamsOf } from './wording';

export type MessageCode = keyof typeof CODES;

type MessageOf<Code extends MessageCode> = keyof ParamsOf<(typeof CODES)[Code]> extends never
  ? { code: Code; params?: undefined }
  : { code: Code; params: ParamsOf<(typeof CODES)[Code]> };

/** What a rule has to say, as a code and its values. Whoever shows it words it in the reader's language. */
export type Message<Code extends MessageCode = MessageCode> = { [Each in Code]: MessageOf<Each> }[Code];

export const isMessageCode = (code: string): code is MessageCode => Object.hasOwn(CODES, code);

/** Text that has no translation: what a person typed, or a sentence that the first release stored. */
export const plainText = (text: string): Message<'text'> => ({ code: 'text', params: { text } });

/** A message from another program, or its English words where it has no code that this version knows. */
export const knownOr = ({ code, params }: Partial<Coded>, english: string): Coded =>
  code !== undefined && isMessageCode(code) ? { code, params } : plainText(english);

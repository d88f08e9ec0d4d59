import { inEnglish, type Message } from '@sfr/messages';

/** A file that holds no table we can read. `why` is for the person who sent it. */
export class UnreadableFile extends Error {
  constructor(
    readonly why: Message,
    readonly isTooLarge = false,
  ) {
    super(inEnglish(why));
  }
}

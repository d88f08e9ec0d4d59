/** A file that holds no table we can read. Its message is written for the person who sent it. */
export class UnreadableFile extends Error {
  constructor(
    message: string,
    readonly isTooLarge = false,
  ) {
    super(message);
  }
}

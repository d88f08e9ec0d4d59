let closing: Promise<unknown> | null = null;

/**
 * The system shows one print or share sheet at a time, and its libraries throw at a second. That tap gives null, and
 * only once the first sheet has closed, so that its dialog is not closed under the sheet.
 */
export const oneSheetAtATime = <Outcome>(open: () => Promise<Outcome>): Promise<Outcome | null> => {
  if (closing) return closing.then(() => null);
  const outcome = open();
  const release = () => (closing = null);
  closing = outcome.then(release, release);
  return outcome;
};

let isOpen = false;

/** The system shows one print or share sheet at a time, and its libraries throw at a second. That tap gives null. */
export const oneSheetAtATime = async <Outcome>(open: () => Promise<Outcome>): Promise<Outcome | null> => {
  if (isOpen) return null;
  isOpen = true;
  try {
    return await open();
  } finally {
    isOpen = false;
  }
};

import { createContext } from 'react';

/** Pinned bars grow less with the phone's text size than what scrolls, or they would leave it no room. */
export const MOST_GROWTH = { scrolling: 1.6, pinned: 1.2 };

export const TextGrowth = createContext(MOST_GROWTH.scrolling);

/** Whether the phone's text is too large for words to stand beside figures. */
export const IsTextLarge = createContext(false);

import { useLayoutEffect } from 'react';
import { Platform, View } from 'react-native';

// What the system presents over the app: modals and share sheets.

interface Sheet {
  /** A file's address, or the text. */
  shared: string;
  mimeType?: string;
  isOverModal: boolean;
  answer: () => void;
}

let modals = 0;

export const sheets = {
  open: null as Sheet | null,
  /** The seller shares, or cancels. `isAnswered` is false where the library then says nothing. */
  close: ({ isAnswered = true } = {}) => {
    if (isAnswered) sheets.open?.answer();
    sheets.open = null;
  },
};

const present = (shared: string, mimeType?: string) =>
  new Promise<void>((answer) => {
    sheets.open = { shared, mimeType, isOverModal: modals > 0, answer };
  });

/** It answers once the sheet closes, and on Android throws at a second one. */
export const shareAsync = async (uri: string, { mimeType }) => {
  if (sheets.open) throw new Error('Another share request is being processed now');
  return present(uri, mimeType);
};

/** Android answers at once. iOS does not at all when the seller picks an app and cancels in it. */
export const Share = {
  share: async ({ message }) => {
    const closed = present(message);
    if (Platform.OS === 'ios') await closed;
  },
};

/** iOS shows no second modal over a screen. Closing one that has a sheet over it closes the sheet, and the modal stays. */
export const Modal = (props) => {
  useLayoutEffect(() => {
    if (Platform.OS === 'ios' && modals > 0) throw new Error('A modal is already presented');
    modals += 1;
    return () => {
      modals -= 1;
      if (Platform.OS === 'ios' && sheets.open?.isOverModal) throw new Error('A modal was closed under its sheet');
    };
  }, []);
  return <View {...props} />;
};

import { Linking } from 'react-native';

const SHORTEST_NUMBER = 7;

/** A customer's phone is free text, and may hold a second number or an extension after the first. */
const firstNumberIn = (text: string): string => {
  const numbers = text.split(/[^\d\s().+-]|\s-\s/).map((part) => part.replace(/[^\d+]/g, ''));
  return numbers.find((number) => number.length >= SHORTEST_NUMBER) ?? numbers.join('');
};

/** Opens the dialler with the number in it. It rejects on a device that cannot call. */
export const dial = async (phone: string): Promise<void> => {
  const url = `tel:${firstNumberIn(phone)}`;
  try {
    await Linking.openURL(url);
  } catch (error) {
    // iOS asks before it calls, and reports a cancel as a failure.
    if (!(await Linking.canOpenURL(url))) throw error;
  }
};

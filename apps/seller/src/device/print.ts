import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { oneSheetAtATime } from './oneSheetAtATime';

export type Printer = Print.Printer;

/** Android never reports a cancel, so `printed` there means that the dialog opened. */
export type PrintOutcome = 'printed' | 'cancelled';

/** In points. iOS ignores a page's own `@page` margins. */
export const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const PRINTER_KEY = 'device.printer';
const CANCELLED = ['ERR_PRINT_INCOMPLETE', 'ERR_PICKER_CANCELED'];

const isCancel = (error: unknown) => error instanceof Error && 'code' in error && CANCELLED.includes(`${error.code}`);

/** Only iOS lets an app remember a printer. Android's dialog remembers the last one itself. */
export const canChoosePrinter: boolean = Platform.OS === 'ios';

export const chosenPrinter = async (): Promise<Printer | null> => {
  const saved = await AsyncStorage.getItem(PRINTER_KEY);
  return saved === null ? null : (JSON.parse(saved) as Printer);
};

/** Opens the system's picker, and gives the printer that is chosen afterwards. */
export const choosePrinter = async (): Promise<Printer | null> => {
  try {
    await AsyncStorage.setItem(PRINTER_KEY, JSON.stringify(await Print.selectPrinterAsync()));
  } catch (error) {
    if (!isCancel(error)) throw error;
  }
  return chosenPrinter();
};

export const forgetPrinter = (): Promise<void> => AsyncStorage.removeItem(PRINTER_KEY);

const send = async (html: string, printer: Printer | null): Promise<PrintOutcome> => {
  try {
    await Print.printAsync({ html, margins: PAGE_MARGINS, printerUrl: printer?.url });
    return 'printed';
  } catch (error) {
    if (isCancel(error)) return 'cancelled';
    // The chosen printer is out of reach, so the dialog offers the others.
    if (printer) return send(html, null);
    throw error;
  }
};

export const printHtml = async (html: string): Promise<PrintOutcome> =>
  (await oneSheetAtATime(async () => send(html, await chosenPrinter()))) ?? 'cancelled';

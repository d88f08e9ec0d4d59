import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const failure = (code: string) => Object.assign(new Error(code), { code });

export const printing = {
  sellerCancels: false,
  isPrinterReachable: true,
  isBroken: false,
  jobs: [] as { html: string; printerUrl?: string }[],
  reset: () => Object.assign(printing, { sellerCancels: false, isPrinterReachable: true, isBroken: false, jobs: [] }),
};

let isOpen = false;

/** iOS rejects on cancel, Android never reports one, and a second call throws while one is open. */
export const printAsync = async (job) => {
  if (isOpen) throw new Error('Another print request is already in progress');
  isOpen = true;
  await new Promise((resolve) => setTimeout(resolve));
  isOpen = false;

  if (printing.isBroken || (job.printerUrl && !printing.isPrinterReachable)) throw failure('ERR_PRINTING_JOB_FAILED');
  if (!printing.sellerCancels) printing.jobs.push(job);
  else if (Platform.OS === 'ios') throw failure('ERR_PRINT_INCOMPLETE');
};

export const selectPrinterAsync = async () => {
  if (Platform.OS !== 'ios') throw failure('ERR_UNAVAILABLE');
  if (printing.sellerCancels) throw failure('ERR_PICKER_CANCELED');
  return { name: 'Van printer', url: 'ipp://van.invalid/print' };
};

export const printToFileAsync = async ({ html }) => {
  const file = new File(Paths.cache, '7f3a-random.pdf');
  file.create();
  file.write(`PDF of ${html}`);
  return { uri: file.uri, numberOfPages: 1 };
};

import { useEffect, useState } from 'react';

import { ListRow, useSnackbar } from '../../../components';
import { choosePrinter, chosenPrinter, forgetPrinter, type Printer } from '../../../device';

export const PrinterSetting = () => {
  const showMessage = useSnackbar();
  const [printer, setPrinter] = useState<Printer | null>(null);
  const reportFailure = () => showMessage('The printer could not be changed. Try again.');

  useEffect(() => {
    chosenPrinter().then(setPrinter, () => showMessage('The saved printer could not be read. Choose it again.'));
  }, [showMessage]);

  return (
    <>
      <ListRow
        mark={{ icon: 'printer', tone: 'primary' }}
        title="Printer"
        detail={printer?.name ?? 'Asks each time. Tap to choose one.'}
        chevron
        onPress={() => void choosePrinter().then(setPrinter, reportFailure)}
      />
      {printer && (
        <ListRow
          mark={{ icon: 'printer-off', tone: 'primary' }}
          title="Forget this printer"
          onPress={() => void forgetPrinter().then(() => setPrinter(null), reportFailure)}
        />
      )}
    </>
  );
};

import { useEffect, useState } from 'react';

import { ListRow, useSnackbar } from '../../../components';
import { choosePrinter, chosenPrinter, forgetPrinter, type Printer } from '../../../device';
import { useT } from '../../../hooks';
import { settingsWords } from '../words';

export const PrinterSetting = () => {
  const t = useT();
  const showMessage = useSnackbar();
  const [printer, setPrinter] = useState<Printer | null>(null);
  const reportFailure = () => showMessage(t(settingsWords.printerNotChanged));

  useEffect(() => {
    chosenPrinter().then(setPrinter, () => showMessage(t(settingsWords.printerUnreadable)));
  }, [showMessage, t]);

  return (
    <>
      <ListRow
        mark={{ icon: 'printer', tone: 'primary' }}
        title={t(settingsWords.printer)}
        detail={printer?.name ?? t(settingsWords.printerAsks)}
        chevron
        onPress={() => void choosePrinter().then(setPrinter, reportFailure)}
      />
      {printer && (
        <ListRow
          mark={{ icon: 'printer-off', tone: 'primary' }}
          title={t(settingsWords.forgetPrinter)}
          onPress={() => void forgetPrinter().then(() => setPrinter(null), reportFailure)}
        />
      )}
    </>
  );
};

import { selectTrackingEnabled } from '@sfr/offline';

import { Badge, Group, ListRow } from '../../../components';
import { canChoosePrinter } from '../../../device';
import { useAppSelector } from '../../../hooks';

import { PrinterSetting } from './PrinterSetting';

export const DeviceSettings = () => {
  const tracking = useAppSelector(selectTrackingEnabled);

  return (
    <Group title="This phone">
      {canChoosePrinter ? (
        <PrinterSetting />
      ) : (
        <ListRow
          mark={{ icon: 'printer', tone: 'primary' }}
          title="Printer"
          detail="Pair it in the phone’s settings, then pick it in the print dialog."
        />
      )}
      <ListRow
        mark={{ icon: 'map-marker-path', tone: 'primary' }}
        title="GPS tracking"
        detail={
          tracking
            ? 'Company policy: your position is sent while the app is open.'
            : 'Company policy: your movements are not recorded.'
        }
        right={tracking ? <Badge label="On" tone="info" /> : <Badge label="Off" tone="muted" />}
      />
    </Group>
  );
};

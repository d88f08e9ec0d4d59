import { selectTrackingEnabled } from '@sfr/offline';

import { Badge, Group, ListRow } from '../../../components';
import { canChoosePrinter } from '../../../device';
import { useAppSelector, useT } from '../../../hooks';
import { settingsWords } from '../words';

import { LanguageSetting } from './LanguageSetting';
import { PrinterSetting } from './PrinterSetting';

export const DeviceSettings = () => {
  const t = useT();
  const tracking = useAppSelector(selectTrackingEnabled);

  return (
    <Group title={t(settingsWords.thisPhone)}>
      <LanguageSetting />
      {canChoosePrinter ? (
        <PrinterSetting />
      ) : (
        <ListRow
          mark={{ icon: 'printer', tone: 'primary' }}
          title={t(settingsWords.printer)}
          detail={t(settingsWords.pairPrinter)}
        />
      )}
      <ListRow
        mark={{ icon: 'map-marker-path', tone: 'primary' }}
        title={t(settingsWords.tracking)}
        detail={tracking ? t(settingsWords.trackingOn) : t(settingsWords.trackingOff)}
        right={
          tracking ? (
            <Badge label={t(settingsWords.on)} tone="info" />
          ) : (
            <Badge label={t(settingsWords.off)} tone="muted" />
          )
        }
      />
    </Group>
  );
};

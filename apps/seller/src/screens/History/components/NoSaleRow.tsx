import { reasonText, type Visit } from '@sfr/domain';

import { Badge, ListRow, STATUS_LOOKS, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { noSaleRowWords } from '../noSaleWords';

export const NoSaleRow = ({ visit }: { visit: Visit }) => {
  const t = useT();
  const formats = useFormats();
  const { icon, tone, label } = STATUS_LOOKS.no_sale;

  return (
    <ListRow
      mark={{ icon, tone }}
      title={formats.day(visit.date)}
      detail={visit.sellerName && t(noSaleRowWords.by, { seller: visit.sellerName })}
      right={<Badge label={label} tone={tone} />}
    >
      {visit.reasonLabel !== null && (
        <Text variant="detail" tone={tone}>
          {reasonText(visit)}
        </Text>
      )}
      {visit.note !== null && <Text variant="detail">{visit.note}</Text>}
      {visit.followUpOn !== null && (
        <Text variant="detail" tone="info">
          {t(noSaleRowWords.followUp, { day: visit.followUpOn })}
        </Text>
      )}
    </ListRow>
  );
};

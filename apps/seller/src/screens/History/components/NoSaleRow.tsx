import type { Visit } from '@sfr/domain';

import { Badge, ListRow, STATUS_LOOKS, Text } from '../../../components';
import { useFormats } from '../../../hooks';

export const NoSaleRow = ({ visit }: { visit: Visit }) => {
  const formats = useFormats();
  const { icon, tone, label } = STATUS_LOOKS.no_sale;

  return (
    <ListRow mark={{ icon, tone }} title={formats.day(visit.date)} right={<Badge label={label} tone={tone} />}>
      {visit.reasonLabel !== null && (
        <Text variant="detail" tone={tone}>
          {visit.reasonLabel}
        </Text>
      )}
      {visit.note !== null && <Text variant="detail">{visit.note}</Text>}
    </ListRow>
  );
};

import { Typography } from '@mui/material';
import { columnsOf, masterDataApi, type MasterRecord, type RemovableKind } from '@sfr/contract';

import { useOfficeAction } from '../../../api';
import { ConfirmDialog } from '../../../components';
import { useCellText } from '../useCellText';
import { VIEWS } from '../views';

interface Props {
  kind: RemovableKind;
  record: MasterRecord;
  onClose: () => void;
}

export const RemoveDialog = ({ kind, record, onClose }: Props) => {
  const remove = useOfficeAction(masterDataApi.remove);
  const cellText = useCellText();
  const { noun, key, removal } = VIEWS[kind];
  const keyColumns = columnsOf(kind).filter(([name]) => key.includes(name));
  const named = Object.fromEntries(key.map((name) => [name, record[name] ?? null]));

  return (
    <ConfirmDialog
      danger
      title={`Remove this ${noun}?`}
      submitLabel="Remove"
      onConfirm={() => remove({ params: { kind }, body: { record: named } })}
      onClose={onClose}
    >
      <Typography sx={{ fontWeight: 500 }}>
        {[
          record.customer_name ?? record.product_name,
          ...keyColumns.map(([name, column]) => cellText(column, record[name])),
        ]
          .filter(Boolean)
          .join(' · ')}
      </Typography>
      <Typography>{removal}</Typography>
    </ConfirmDialog>
  );
};

import { Typography } from '@mui/material';
import { columnsOf, masterDataApi, type MasterRecord, RECORD_KEYS, type RemovableKind } from '@sfr/contract';

import { useOfficeAction } from '../../../api';
import { ConfirmDialog } from '../../../components';
import { useT } from '../../../hooks';
import { useCellText } from '../useCellText';
import { type ViewKind, VIEWS } from '../views';
import { dataWords } from '../words';

interface Props {
  kind: RemovableKind & ViewKind;
  record: MasterRecord;
  onClose: () => void;
}

export const RemoveDialog = ({ kind, record, onClose }: Props) => {
  const t = useT();
  const remove = useOfficeAction(masterDataApi.remove);
  const cellText = useCellText();
  const view = VIEWS[kind];
  const key = RECORD_KEYS[kind];
  const keyColumns = columnsOf(kind).filter(([name]) => key.includes(name));
  const named = Object.fromEntries(key.map((name) => [name, record[name] ?? null]));

  return (
    <ConfirmDialog
      danger
      title={t(view.remove)}
      submitLabel={t(dataWords.remove)}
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
      <Typography>{t(view.removal)}</Typography>
    </ConfirmDialog>
  );
};

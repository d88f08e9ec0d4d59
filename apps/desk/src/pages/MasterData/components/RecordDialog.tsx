import { Alert, Box } from '@mui/material';
import { columnsOf, type EditableKind, importResultSchema, masterDataApi, type MasterRecord } from '@sfr/contract';
import { Link } from 'react-router';

import { failureOf, useOfficeAction } from '../../../api';
import { FormDialog } from '../../../components';
import { useNotify } from '../../../hooks';
import { fieldsOf, formSchemaOf, type FormValues, recordToSave, valuesOf } from '../recordForm';
import { VIEWS } from '../views';

import { RecordField } from './RecordField';

interface Props {
  kind: EditableKind;
  /** Undefined adds a record. */
  stored: MasterRecord | undefined;
  onClose: () => void;
}

/** The importer speaks of rows and columns; a form has fields. */
const inFormWords = (kind: EditableKind, error: unknown): unknown => {
  const problems = importResultSchema.safeParse(failureOf(error).details).data?.problems;
  if (!problems) return error;
  const columns = new Map(columnsOf(kind));
  const lines = problems.map(({ column, message }) => `${columns.get(column ?? '')?.label.en ?? 'Record'}: ${message}`);
  return new Error(lines.join('\n'));
};

export const RecordDialog = ({ kind, stored, onClose }: Props) => {
  const save = useOfficeAction(masterDataApi.save);
  const notify = useNotify();
  const { noun, key } = VIEWS[kind];

  const submit = async (values: FormValues) => {
    const body = { record: recordToSave(kind, values, stored), isNew: !stored };
    const { notices } = await save({ params: { kind }, body }).catch((error) =>
      Promise.reject(inFormWords(kind, error)),
    );
    notify.success(['Saved.', ...notices].join(' '));
  };

  return (
    <FormDialog
      title={`${stored ? 'Edit' : 'Add'} ${noun}`}
      submitLabel="Save"
      initialValues={valuesOf(kind, stored)}
      validationSchema={formSchemaOf(kind)}
      onSubmit={submit}
      onClose={onClose}
    >
      {stored?.likely_duplicates && (
        <Alert severity="warning">
          Seller {stored.created_by} created this customer, who may be {stored.likely_duplicates}. To merge the two,
          give it the other&apos;s code on the{' '}
          <Link to={`/profile?tab=customer&search=${encodeURIComponent(String(stored.code))}`}>export profile</Link>.
        </Alert>
      )}
      {kind === 'allowed' && !stored && (
        <Alert severity="info">A seller with any allowed product may sell only the allowed ones.</Alert>
      )}
      <Box sx={{ display: 'grid', gridTemplateColumns: { sm: '1fr 1fr' }, gap: 2 }}>
        {fieldsOf(kind).map(([name, column]) => (
          <RecordField key={name} name={name} column={column} disabled={Boolean(stored) && key.includes(name)} />
        ))}
      </Box>
    </FormDialog>
  );
};

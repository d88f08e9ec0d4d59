import { Alert, Box } from '@mui/material';
import {
  columnsOf,
  type EditableKind,
  importResultSchema,
  masterDataApi,
  type MasterRecord,
  RECORD_KEYS,
} from '@sfr/contract';
import { type Base } from '@sfr/domain';
import { type Translator } from '@sfr/messages';
import { Link } from 'react-router';

import { failureOf, useOfficeAction } from '../../../api';
import { FormDialog } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { fieldsOf, formSchemaOf, valuesOf } from '../recordForm';
import { type View, type ViewKind, VIEWS } from '../views';
import { dataWords } from '../words';

import { RecordField } from './RecordField';

interface Props {
  kind: EditableKind & ViewKind;
  /** Undefined adds a record. */
  stored: MasterRecord | undefined;
  onClose: () => void;
}

/** The importer speaks of rows and columns; a form has fields. */
const inFormWords = (kind: EditableKind, error: unknown, t: Translator): unknown => {
  const problems = importResultSchema.safeParse(failureOf(error).details).data?.problems;
  if (!problems) return error;
  const columns = new Map(columnsOf(kind));
  const lines = problems.map(({ column, why }) =>
    column
      ? { code: 'field_problem', params: { field: t(columns.get(column)?.label ?? dataWords.title), problem: why } }
      : why,
  );
  return { ...failureOf(error), why: { code: 'field_problems', params: { problems: lines } } };
};

export const RecordDialog = ({ kind, stored, onClose }: Props) => {
  const save = useOfficeAction(masterDataApi.save);
  const notify = useNotify();
  const t = useT();
  const { add, edit }: View = VIEWS[kind];
  const key = RECORD_KEYS[kind];

  const submit = async (values: MasterRecord, { base, ...changes }: { base: Base }) => {
    const named = Object.fromEntries(key.map((name) => [name, values[name] ?? null]));
    const body = stored ? { record: { ...changes, ...named }, isNew: false, base } : { record: values, isNew: true };
    const { codedNotices } = await save({ params: { kind }, body }).catch((error) =>
      Promise.reject(inFormWords(kind, error, t)),
    );
    notify.success([t(dataWords.saved), ...codedNotices.map((notice) => t(notice))].join(' '));
  };

  return (
    <FormDialog
      title={t((stored ? edit : add) ?? dataWords.title)}
      submitLabel={t(dataWords.save)}
      initialValues={valuesOf(kind, stored)}
      validationSchema={formSchemaOf(kind)}
      onSubmit={submit}
      onClose={onClose}
    >
      {stored?.likely_duplicates && (
        <Alert severity="warning">
          {t(dataWords.mayBeDuplicate, { seller: String(stored.created_by), others: String(stored.likely_duplicates) })}{' '}
          <Link to={`/profile?tab=customer&search=${encodeURIComponent(String(stored.code))}`}>
            {t(dataWords.howToMerge)}
          </Link>
        </Alert>
      )}
      {kind === 'allowed' && !stored && <Alert severity="info">{t(dataWords.allowedNote)}</Alert>}
      <Box sx={{ display: 'grid', gridTemplateColumns: { sm: '1fr 1fr' }, gap: 2 }}>
        {fieldsOf(kind).map(([name, column]) => (
          <RecordField key={name} name={name} column={column} disabled={Boolean(stored) && key.includes(name)} />
        ))}
      </Box>
    </FormDialog>
  );
};

import { Autocomplete, TextField } from '@mui/material';
import { masterDataApi, type MasterRecord } from '@sfr/contract';
import { LIMITS } from '@sfr/domain';
import { useField } from 'formik';
import { useState } from 'react';

import { useOfficeQuery } from '../api';
import { useT } from '../hooks';

import { useFieldProblem } from './fields';
import { kitWords } from './words';

const OPTIONS_SHOWN = 20;

interface Props {
  kind: 'customers' | 'products';
  name: string;
  label: string;
  hint?: string;
}

/** Finds a customer or product by any of its texts. The form's value is its code. */
export const CodeField = ({ kind, name, label, hint }: Props) => {
  const t = useT();
  const [, , { setValue }] = useField<string>(name);
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<MasterRecord | null>(null);
  const found = useOfficeQuery(masterDataApi.list, { params: { kind }, query: { search, pageSize: OPTIONS_SHOWN } });
  const problem = useFieldProblem(name);

  return (
    <Autocomplete<MasterRecord>
      autoHighlight
      value={chosen}
      options={found.data?.rows ?? []}
      loading={found.isFetching}
      filterOptions={(options) => options}
      getOptionLabel={(record) => `${record.code} ${record.name}`}
      isOptionEqualToValue={(option, value) => option.code === value.code}
      noOptionsText={t(kitWords.noOption)}
      onInputChange={(_event, text) => setSearch(text.slice(0, LIMITS.nameLength))}
      onChange={(_event, record) => {
        setChosen(record);
        void setValue(String(record?.code ?? ''));
      }}
      renderInput={(input) => (
        <TextField {...input} label={label} error={problem !== undefined} helperText={problem ?? hint} />
      )}
    />
  );
};

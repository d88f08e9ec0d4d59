import { TextField } from '@mui/material';
import type { ImportKind } from '@sfr/contract';

import { ChoiceFilter, DayFilter } from '../../../components';
import type { Draft, DraftSettings } from '../useImportDraft';

const FROM_THE_FILE = { value: '', label: 'As the file shows' };

const CHOICES = {
  dateOrder: { label: 'Date order', choices: { dmy: 'Day first: 31/01', mdy: 'Month first: 01/31' } },
  decimalMark: { label: 'Decimal mark', choices: { point: 'Point: 1,234.50', comma: 'Comma: 1.234,50' } },
  separator: { label: 'Separator', choices: { comma: 'Comma', semicolon: 'Semicolon', tab: 'Tab', bar: 'Bar' } },
};

/** The kinds that carry figures from accounting's books, which allow for our orders up to some batch. */
const DATED_KINDS: ImportKind[] = ['products', 'stock', 'portfolio'];

interface Props {
  kind: ImportKind;
  draft: Draft;
  onChange: (changes: DraftSettings) => void;
}

interface TypedProps {
  label: string;
  placeholder: string;
  type?: 'number';
  problem?: string;
  onTyped: (text: string) => void;
}

const TypedSetting = ({ onTyped, problem, ...field }: TypedProps) => (
  <TextField
    {...field}
    error={problem !== undefined}
    helperText={problem}
    onBlur={({ target }) => onTyped(target.value.trim())}
    onKeyDown={({ key, target }) => key === 'Enter' && (target as HTMLElement).blur()}
    slotProps={{ inputLabel: { shrink: true } }}
  />
);

export const ReadingSettings = ({ kind, draft: { file, settings, failure }, onChange }: Props) => {
  const isWorkbook = /\.xlsx$/i.test(file.name);
  const names = isWorkbook
    ? (['dateOrder', 'decimalMark'] as const)
    : (['dateOrder', 'decimalMark', 'separator'] as const);

  const set = (name: keyof DraftSettings, value: string | number) => {
    if (value !== (settings[name] ?? '')) onChange({ [name]: value === '' ? undefined : value });
  };

  return (
    <>
      {names.map((name) => (
        <ChoiceFilter
          key={name}
          label={CHOICES[name].label}
          value={settings[name] ?? ''}
          onChange={(value) => set(name, value)}
          choices={[
            FROM_THE_FILE,
            ...Object.entries(CHOICES[name].choices).map(([value, label]) => ({ value, label })),
          ]}
        />
      ))}
      {isWorkbook && (
        <TypedSetting
          label="Sheet"
          placeholder="The first"
          problem={settings.sheet && failure}
          onTyped={(text) => set('sheet', text)}
        />
      )}
      {DATED_KINDS.includes(kind) && (
        <>
          <DayFilter label="Figures as of" value={settings.asOf ?? ''} onChange={(day) => set('asOf', day)} />
          <TypedSetting
            type="number"
            label="Allowing for batches up to"
            placeholder="Last before that day"
            onTyped={(text) => set('throughBatch', text && Number(text))}
          />
        </>
      )}
    </>
  );
};

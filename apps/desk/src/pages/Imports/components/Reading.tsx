import { Box, Divider, MenuItem, TextField } from '@mui/material';
import { fileColumnsOf, type ImportKind } from '@sfr/contract';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import type { Draft, DraftSettings } from '../useImportDraft';

import { ReadingSettings } from './ReadingSettings';

const GRID = { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))', gap: 2 };

interface Props {
  kind: ImportKind;
  draft: Draft;
  onChange: (changes: DraftSettings) => void;
  disabled: boolean;
}

/** Which heading each column is read from, and the settings that settle what a file leaves open. */
export const Reading = ({ kind, draft, onChange, disabled }: Props) => {
  const { headings = [], examples = [], mapping = {}, headingRow } = draft.preview?.layout ?? {};
  const chosen = draft.settings.headings;
  const t = useT();

  /** A column that is read from the same heading keeps it, so that a choice changes no other field. */
  const choose = (name: string, heading: string) => {
    const sharing = Object.entries(mapping).filter(([, read]) => read === heading);
    onChange({ headings: { ...Object.fromEntries(sharing), ...chosen, [name]: heading } });
  };

  const headingFields = fileColumnsOf(kind)
    .filter(([name]) => name !== 'seen_batch' || name in mapping)
    .map(([name, { label, required }]) => {
      const heading = chosen?.[name] ?? mapping[name] ?? '';
      const cellIndex = headings.indexOf(heading);
      return (
        <TextField
          key={name}
          select
          label={required ? `${t(label)} *` : t(label)}
          value={cellIndex < 0 ? '' : heading}
          onChange={(event) => choose(name, event.target.value)}
          helperText={examples[cellIndex] || ' '}
          slotProps={{
            inputLabel: { shrink: true },
            select: { displayEmpty: true },
            formHelperText: { sx: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } },
          }}
        >
          <MenuItem value="">
            <Box component="span" sx={{ color: 'text.secondary' }}>
              Not read
            </Box>
          </MenuItem>
          {headings.map((text) => (
            <MenuItem key={text} value={text}>
              {text}
            </MenuItem>
          ))}
        </TextField>
      );
    });

  return (
    <Section
      title="How the file is read"
      hint={headingRow && `The headings are on row ${headingRow}. Your choices are remembered for files like this one.`}
    >
      <Box inert={disabled}>
        <Box sx={{ ...GRID, rowGap: 2.5, pt: 1 }}>{headingFields}</Box>
        <Divider sx={{ mt: 1, mb: 2.5 }} />
        <Box sx={GRID}>
          <ReadingSettings kind={kind} draft={draft} onChange={onChange} />
        </Box>
      </Box>
    </Section>
  );
};

import { Box, Divider, MenuItem, TextField, Typography } from '@mui/material';
import { fileColumnsOf, type ImportKind } from '@sfr/contract';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import type { Draft, DraftSettings } from '../useImportDraft';

import { ReadingSettings } from './ReadingSettings';
import { readingWords } from './readingWords';

const GRID = { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(180px, 1fr))', gap: 2 };

interface Props {
  kind: ImportKind;
  draft: Draft;
  onChange: (changes: DraftSettings) => void;
  disabled: boolean;
}

/** Which heading each column is read from, and the settings that settle what a file leaves open. */
export const Reading = ({ kind, draft, onChange, disabled }: Props) => {
  const { headings = [], examples = [], mapping = {}, alsoRead = [], headingRow } = draft.preview?.layout ?? {};
  const chosen = draft.settings.headings;
  const t = useT();

  /** A column that is read from the same heading keeps it, so that a choice changes no other field. */
  const choose = (name: string, heading: string) => {
    const sharing = Object.entries(mapping).filter(([, read]) => read === heading);
    onChange({ headings: { ...Object.fromEntries(sharing), ...chosen, [name]: heading } });
  };

  const shown = (heading: string) =>
    heading.replace(/\[column (\d+)\]$/, (_, number: string) => t(readingWords.unnamed, { number }));
  const read = [...Object.values(mapping), ...alsoRead];
  const unread = headings.filter((heading, cellIndex) => examples[cellIndex] && !read.includes(heading)).map(shown);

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
              {t(readingWords.notRead)}
            </Box>
          </MenuItem>
          {headings.map((text) => (
            <MenuItem key={text} value={text}>
              {shown(text)}
            </MenuItem>
          ))}
        </TextField>
      );
    });

  return (
    <Section title={t(readingWords.title)} hint={headingRow && t(readingWords.headingRow, { row: headingRow })}>
      <Box inert={disabled}>
        <Box sx={{ ...GRID, rowGap: 2.5, pt: 1 }}>{headingFields}</Box>
        <Typography variant="body2" color="textSecondary">
          {alsoRead.length > 0 && t(readingWords.alsoRead, { headings: alsoRead.map(shown) })}{' '}
          {unread.length > 0 && t(readingWords.unread, { headings: unread })}
        </Typography>
        <Divider sx={{ mt: 1.5, mb: 2.5 }} />
        <Box sx={GRID}>
          <ReadingSettings kind={kind} draft={draft} onChange={onChange} />
        </Box>
      </Box>
    </Section>
  );
};

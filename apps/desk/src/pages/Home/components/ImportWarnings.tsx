import { Alert, AlertTitle, Button } from '@mui/material';
import { type CompanyOverview, importsApi, type ImportKind } from '@sfr/contract';
import { kindWords } from '@sfr/messages';
import { Link } from 'react-router';

import { useCan, useT } from '../../../hooks';

import { importWarningWords } from './importWarningWords';

/** The verdict, and the first of its causes. */
const LINES_SHOWN = 2;

/** What the imports that nobody watched have left undone. */
export const ImportWarnings = ({ overview: { parked, refusedImports } }: { overview: CompanyOverview }) => {
  const t = useT();
  const can = useCan();
  const linkTo = (kind: ImportKind) =>
    can(importsApi.importFile, { kind }) && (
      <Button color="inherit" size="small" component={Link} to={`/imports?kind=${kind}`}>
        {t(importWarningWords.settle)}
      </Button>
    );

  return (
    <>
      {refusedImports.map(({ kind, from, importedAt, refusal }) => (
        <Alert key={kind} severity="error" action={linkTo(kind)} sx={{ overflowWrap: 'anywhere' }}>
          <AlertTitle>{t(importWarningWords.refused, { kind: t(kindWords[kind]), from, importedAt })}</AlertTitle>
          {refusal && t(refusal).split('\n', LINES_SHOWN).join(' ')}
        </Alert>
      ))}
      {parked.accounts > 0 && (
        <Alert severity="warning" action={linkTo('portfolio')}>
          <AlertTitle>{t(importWarningWords.parked, { total: parked.total, count: parked.accounts })}</AlertTitle>
          {t(importWarningWords.parkedDetail)}
        </Alert>
      )}
    </>
  );
};

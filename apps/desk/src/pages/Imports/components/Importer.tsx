import { Alert, AlertTitle } from '@mui/material';
import type { ImportKind } from '@sfr/contract';

import { JobProgressBar } from '../../../components';
import { useFormats } from '../../../hooks';
import { KINDS } from '../kinds';
import { useImportDraft } from '../useImportDraft';

import { Accounts } from './Accounts';
import { Billing } from './Billing';
import { Changes } from './Changes';
import { FileChooser } from './FileChooser';
import { PortfolioTotals } from './PortfolioTotals';
import { Problems } from './Problems';
import { Reading } from './Reading';
import { Verdict } from './Verdict';

const PROBLEMS_ABOVE_SETTINGS = 6;

export const Importer = ({ kind, onKind }: { kind: ImportKind; onKind: (kind: string) => void }) => {
  const { draft, imported, progress, isImporting, choose, change, confirm, discard } = useImportDraft(kind);
  const { number } = useFormats();
  const preview = draft?.preview;
  const isBusy = isImporting || Boolean(draft?.isReading);
  // A long list would push the settings that settle it out of sight.
  const isLongList = (preview?.problemCount ?? 0) > PROBLEMS_ABOVE_SETTINGS;

  return (
    <>
      <FileChooser kind={kind} onKind={onKind} file={draft?.file} onFile={choose} disabled={isImporting} />
      <JobProgressBar progress={progress} />
      {imported && (
        <Alert severity="success">
          <AlertTitle>{KINDS[kind].title} imported</AlertTitle>
          {number(imported.added)} added, {number(imported.changed)} changed, {number(imported.removed)} removed. Phones
          get this at their next download.
        </Alert>
      )}
      {draft?.failure && <Alert severity="error">{draft.failure}</Alert>}
      {preview && (
        <>
          <Verdict
            key={preview.doubts.join()}
            preview={preview}
            isBusy={isBusy}
            onImport={confirm}
            onCancel={discard}
          />
          {preview.portfolio && <PortfolioTotals summary={preview.portfolio} isComplete={preview.problemCount === 0} />}
          {preview.portfolio && preview.problemCount === 0 && (
            <Billing
              billing={preview.portfolio.billing}
              isPosting={draft.settings.throughBatch !== undefined}
              disabled={isBusy}
              onPost={(throughBatch) => change({ throughBatch })}
            />
          )}
          {preview.portfolio && <Accounts accounts={preview.portfolio.accounts} onChosen={() => change({})} />}
          {!isLongList && <Problems preview={preview} />}
        </>
      )}
      {draft && (preview || Object.keys(draft.settings).length > 0) && (
        <Reading kind={kind} draft={draft} onChange={change} disabled={isImporting} />
      )}
      {preview && isLongList && <Problems preview={preview} />}
      {preview?.problemCount === 0 && <Changes preview={preview} />}
    </>
  );
};

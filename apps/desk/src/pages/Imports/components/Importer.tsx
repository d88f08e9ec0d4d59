import { Alert, AlertTitle } from '@mui/material';
import type { ImportKind } from '@sfr/contract';
import { kindWords } from '@sfr/messages';

import { JobProgressBar } from '../../../components';
import { useT } from '../../../hooks';
import { useImportDraft } from '../useImportDraft';
import { importWords } from '../words';

import { Accounts, ParkedAccounts } from './Accounts';
import { Billing } from './Billing';
import { Changes } from './Changes';
import { FileChooser } from './FileChooser';
import { PortfolioTotals } from './PortfolioTotals';
import { Problems } from './Problems';
import { Questions } from './Questions';
import { Reading } from './Reading';
import { Verdict } from './Verdict';

const PROBLEMS_ABOVE_SETTINGS = 6;

interface Props {
  kind: ImportKind;
  /** Those that the user may import. */
  kinds: ImportKind[];
  onKind: (kind: string) => void;
}

export const Importer = ({ kind, kinds, onKind }: Props) => {
  const { draft, imported, progress, isImporting, choose, change, confirm, discard } = useImportDraft(kind);
  const t = useT();
  const preview = draft?.preview;
  const isBusy = isImporting || Boolean(draft?.isReading);
  // A long list would push the settings that settle it out of sight.
  const isLongList = (preview?.problemCount ?? 0) > PROBLEMS_ABOVE_SETTINGS;

  return (
    <>
      <FileChooser
        kind={kind}
        kinds={kinds}
        onKind={onKind}
        file={draft?.file}
        onFile={choose}
        disabled={isImporting}
      />
      <JobProgressBar progress={progress} />
      {imported && (
        <Alert severity="success">
          <AlertTitle>{t(importWords.imported, { kind: t(kindWords[kind]) })}</AlertTitle>
          {t(importWords.importedCounts, {
            added: imported.added,
            changed: imported.changed,
            removed: imported.removed,
          })}
        </Alert>
      )}
      {draft?.failure && <Alert severity="error">{t(draft.failure)}</Alert>}
      {kind === 'portfolio' && !draft && <ParkedAccounts />}
      {preview && (
        <>
          <Verdict
            key={preview.doubts.join()}
            preview={preview}
            isBusy={isBusy}
            onImport={confirm}
            onCancel={discard}
          />
          <Questions preview={preview} settings={draft.settings} onChange={change} disabled={isImporting} />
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

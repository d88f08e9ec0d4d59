import AddIcon from '@mui/icons-material/Add';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Button, Tab, Tabs } from '@mui/material';
import { EDITABLE_KINDS, importsApi, masterDataApi, type MasterRecord } from '@sfr/contract';
import { kindWords } from '@sfr/messages';
import { useState } from 'react';
import { Link, Navigate, useParams } from 'react-router';

import { Page, Section } from '../../components';
import { useCan, useT } from '../../hooks';

import { RecordDialog } from './components/RecordDialog';
import { RecordTable } from './components/RecordTable';
import { isAmong, isViewKind, type View, type ViewKind, VIEWS } from './views';
import { dataWords } from './words';

export const MasterDataPage = () => {
  const t = useT();
  const can = useCan();
  const { kind } = useParams();
  const [editing, setEditing] = useState<{ kind: ViewKind; record?: MasterRecord } | null>(null);
  if (kind === 'routes') return <Navigate replace to="/routes" />;
  if (!isViewKind(kind)) return <Navigate replace to="/data/customers" />;

  const { add }: View = VIEWS[kind];
  const isEditable = isAmong(EDITABLE_KINDS, kind) && can(masterDataApi.save, { kind });
  const actions = (
    <>
      {can(importsApi.importFile, { kind }) && (
        <Button variant="outlined" startIcon={<UploadIcon />} component={Link} to={`/imports?kind=${kind}`}>
          {t(dataWords.importFile)}
        </Button>
      )}
      {add && isEditable && (
        <Button variant="contained" startIcon={<AddIcon />} onClick={() => setEditing({ kind })}>
          {t(add)}
        </Button>
      )}
    </>
  );

  return (
    <Page title={t(dataWords.title)} purpose={t(dataWords.purpose)} actions={actions}>
      <Section flush>
        <Tabs
          value={kind}
          variant="scrollable"
          aria-label={t(dataWords.kinds)}
          sx={{ borderBottom: 1, borderColor: 'divider' }}
        >
          {(Object.keys(VIEWS) as ViewKind[]).map((name) => (
            <Tab key={name} value={name} label={t(kindWords[name])} component={Link} to={`/data/${name}`} />
          ))}
        </Tabs>
        <RecordTable
          key={kind}
          kind={kind}
          onOpen={isEditable ? (record) => setEditing({ kind, record }) : undefined}
        />
      </Section>
      {isEditable && editing?.kind === kind && (
        <RecordDialog kind={kind} stored={editing.record} onClose={() => setEditing(null)} />
      )}
    </Page>
  );
};

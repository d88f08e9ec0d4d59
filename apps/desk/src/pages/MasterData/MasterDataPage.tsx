import AddIcon from '@mui/icons-material/Add';
import UploadIcon from '@mui/icons-material/UploadFileOutlined';
import { Button, Tab, Tabs } from '@mui/material';
import { EDITABLE_KINDS, type MasterRecord } from '@sfr/contract';
import { useState } from 'react';
import { Link, Navigate, useParams } from 'react-router';

import { Page, Section } from '../../components';
import { KINDS } from '../Imports/kinds';

import { RecordDialog } from './components/RecordDialog';
import { RecordTable } from './components/RecordTable';
import { isAmong, isViewKind, type View, type ViewKind, VIEWS } from './views';

export const MasterDataPage = () => {
  const { kind } = useParams();
  const [editing, setEditing] = useState<{ kind: ViewKind; record?: MasterRecord } | null>(null);
  if (!isViewKind(kind)) return <Navigate replace to="/data/customers" />;

  const { noun, canAdd }: View = VIEWS[kind];
  const actions = (
    <>
      <Button variant="outlined" startIcon={<UploadIcon />} component={Link} to={`/imports?kind=${kind}`}>
        Import a file
      </Button>
      {canAdd && (
        <Button variant="contained" startIcon={<AddIcon />} onClick={() => setEditing({ kind })}>
          Add {noun}
        </Button>
      )}
    </>
  );
  const isEditable = isAmong(EDITABLE_KINDS, kind);

  return (
    <Page
      title="Master data"
      purpose="What the phones download. Stock is accounting's figure, before our orders."
      actions={actions}
    >
      <Section flush>
        <Tabs
          value={kind}
          variant="scrollable"
          aria-label="Kind of data"
          sx={{ borderBottom: 1, borderColor: 'divider' }}
        >
          {(Object.keys(VIEWS) as ViewKind[]).map((name) => (
            <Tab key={name} value={name} label={KINDS[name].title} component={Link} to={`/data/${name}`} />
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

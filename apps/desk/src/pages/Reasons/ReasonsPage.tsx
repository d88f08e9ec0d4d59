import AddIcon from '@mui/icons-material/Add';
import ImportIcon from '@mui/icons-material/UploadFileOutlined';
import { Alert, Button } from '@mui/material';
import { type ReasonEdit, type ReasonInput, type ReasonUse, visitsApi } from '@sfr/contract';
import { groupReasons, type ReasonGroup, renumberReasons } from '@sfr/domain';
import { useState } from 'react';
import { Link } from 'react-router';

import { useOfficeAction, useOfficeQuery } from '../../api';
import { Loaded, Page, Section } from '../../components';
import { useNotify } from '../../hooks';

import { ReasonDialog } from './components/ReasonDialog';
import { ReasonsTable } from './components/ReasonsTable';

export const ReasonsPage = () => {
  const notify = useNotify();
  const query = useOfficeQuery(visitsApi.reasons);
  const add = useOfficeAction(visitsApi.addReason);
  const changeReasons = useOfficeAction(visitsApi.changeReasons);
  const [editing, setEditing] = useState<ReasonUse | 'new' | null>(null);

  const change = (reasons: ReasonEdit[]) => changeReasons({ body: { reasons } });
  const save = async (reason: ReasonInput, edit: Partial<ReasonEdit>) => {
    await (editing === 'new' ? add({ body: reason }) : change([{ ...edit, code: reason.code }]));
    notify.success(`“${reason.label}” is saved`);
  };
  const reorder = (groups: ReasonGroup<ReasonUse>[]) => {
    const ordered = groups.flatMap((group) => group.reasons);
    const moves = renumberReasons(ordered)
      .map(({ code, position }, index) => ({ code, position, base: { position: ordered[index]?.position } }))
      .filter(({ position, base }) => position !== base.position);
    if (moves.length > 0) change(moves).catch(notify.failure);
  };
  const setActive = (reason: ReasonUse, active: boolean) =>
    void change([{ code: reason.code, active, base: { active: reason.active } }]).then(
      () => notify.success(`“${reason.label}” is ${active ? 'offered again' : 'retired'}`),
      notify.failure,
    );
  const actions = { onEdit: setEditing, onSetActive: setActive };

  return (
    <Page
      title="Reasons"
      purpose="What a seller can answer when a visit brings no order. Phones get changes at their next download."
      actions={
        <>
          <Button component={Link} to="/imports?kind=reasons" variant="outlined" startIcon={<ImportIcon />}>
            Import a file
          </Button>
          <Button variant="contained" startIcon={<AddIcon />} onClick={() => setEditing('new')}>
            Add a reason
          </Button>
        </>
      }
    >
      <Loaded query={query}>
        {(reasons) => {
          const offered = groupReasons(reasons);
          const retired = reasons.filter((reason) => !reason.active);
          return (
            <>
              {offered.length === 0 ? (
                <Alert severity="warning">No reason is offered, so sellers cannot record a no-sale. Add one.</Alert>
              ) : (
                <Section
                  title="Offered to sellers"
                  hint="In the order of the phone’s list. Put the commonest first."
                  flush
                >
                  <ReasonsTable label="Offered reasons" groups={offered} onReorder={reorder} {...actions} />
                </Section>
              )}
              {retired.length > 0 && (
                <Section title="Retired" hint="No longer offered. Past visits and reports keep them." flush>
                  <ReasonsTable label="Retired reasons" groups={[{ category: '', reasons: retired }]} {...actions} />
                </Section>
              )}
              {editing && (
                <ReasonDialog
                  reason={editing === 'new' ? null : editing}
                  reasons={reasons}
                  onSave={save}
                  onClose={() => setEditing(null)}
                />
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
};
